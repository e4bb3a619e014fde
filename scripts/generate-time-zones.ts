// Writes libs/core/time-zone/zone-pack.json from the IANA database in moment-timezone.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import moment from 'moment-timezone';
import database from 'moment-timezone/data/packed/latest.json';
import {
  packOffsetPeriods,
  type OffsetPeriod,
} from '../libs/core/time-zone/offset-periods';

const OUTPUT_PATH = path.join(
  __dirname,
  '../libs/core/time-zone/zone-pack.json',
);
// One day of margin covers 2020–2060 in every local time.
const START_EPOCH_MS = Date.UTC(2019, 11, 31);
const END_EPOCH_MS = Date.UTC(2061, 0, 2);

function listOffsetPeriods(name: string): OffsetPeriod[] {
  const transitions = (moment.tz.zone(name)?.untils ?? []).filter(
    epochMs => epochMs > START_EPOCH_MS && epochMs < END_EPOCH_MS,
  );
  return [START_EPOCH_MS, ...transitions].map(startEpochMs => ({
    startEpochMs,
    offsetMinutes: moment.tz(startEpochMs, name).utcOffset(),
  }));
}

// The IANA database links Europe/Oslo to Europe/Berlin, but a name that a country uses stays canonical.
const countryZones = moment.tz
  .countries()
  .flatMap(code => moment.tz.zonesForCountry(code));
const canonicalNames = new Set([...countryZones, 'UTC']);

// moment-timezone groups equivalent names under one leader, which can itself be a legacy name.
const namesByLeader = new Map<string, string[]>();
for (const link of database.links) {
  const [leader = '', name = ''] = link.split('|');
  namesByLeader.set(leader, [...(namesByLeader.get(leader) ?? [leader]), name]);
}

const links: Record<string, string> = {};
for (const [leader, names] of namesByLeader) {
  const target = names.find(name => canonicalNames.has(name)) ?? leader;
  for (const name of names) {
    if (name !== target && !canonicalNames.has(name)) {
      links[name] = target;
    }
  }
}

// Zones with identical periods share one entry of `rules`.
const rules: string[] = [];
const zones: Record<string, number> = {};
for (const name of moment.tz
  .names()
  .filter(candidate => !(candidate in links))) {
  const packedPeriods = packOffsetPeriods(listOffsetPeriods(name));
  if (!rules.includes(packedPeriods)) {
    rules.push(packedPeriods);
  }
  zones[name] = rules.indexOf(packedPeriods);
}

const pack = { version: database.version, zones, links, rules };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(pack, null, 2)}\n`);
console.log(
  `Wrote ${moment.tz.names().length} time zone names from IANA ${database.version}`,
);
