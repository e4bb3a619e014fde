import { searchCities } from '.';

test.each([
  ['istanbul', 'Istanbul', 'TR'],
  ['İSTANBUL', 'Istanbul', 'TR'],
  ['baki', 'Baku', 'AZ'],
  ['کربلا', 'Karbala', 'IQ'],
  ['كربلاء', 'Karbala', 'IQ'],
  ['Qum', 'Qom', 'IR'],
  ['مکہ', 'Mecca', 'SA'],
  ['La Mecque', 'Mecca', 'SA'],
  ['Meshed', 'Mashhad', 'IR'],
  ['Kazmain', 'Kadhimiya', 'IQ'],
  ['tromso', 'Tromsø', 'NO'],
  ['Zaynab', 'Sayyidah Zaynab', 'SY'],
  ['naj', 'Najaf', 'IQ'],
  ['London', 'London', 'GB'],
  ['London Canada', 'London', 'CA'],
  ['London, Ont', 'London', 'CA'],
  ['لندن، كندا', 'London', 'CA'],
  ['Hyderabad, Pakistan', 'Hyderabad', 'PK'],
  ['New York United States', 'New York', 'US'],
  ['Dearborn, Michigan, USA', 'Dearborn', 'US'],
  ['Oman', 'Muscat', 'OM'],
])('"%s" finds %s (%s) first', (query, name, countryCode) => {
  expect(searchCities(query)[0]).toMatchObject({ name, countryCode });
});

test.each([
  'Parachinar',
  'Skardu',
  'Kargil',
  'Nardaran',
  'Nabatieh',
  'Jamkaran',
])('includes the town of %s', name => {
  expect(searchCities(name)[0].name).toBe(name);
});

test('a result has its position, zone, region and local names', () => {
  expect(searchCities('Karbala')[0]).toEqual({
    id: '94824',
    name: 'Karbala',
    localNames: expect.objectContaining({ ar: 'كربلاء', tr: 'Kerbela' }),
    region: 'Karbala',
    countryCode: 'IQ',
    latitude: 32.616,
    longitude: 44.025,
    timeZone: 'Asia/Baghdad',
  });
});

test('an exact match precedes a larger partial match', () => {
  expect(
    searchCities('York')
      .slice(0, 2)
      .map(city => city.name),
  ).toEqual(['York', 'New York']);
});

test('a broad query returns 30 distinct cities', () => {
  const ids = searchCities('s').map(city => city.id);
  expect([ids.length, new Set(ids).size]).toEqual([30, 30]);
});

test.each(['', '  ', ',', 'zzzzzz', '.*', '\t\n', '__proto__zz', '🕌'])(
  '%j has no results',
  query => {
    expect(searchCities(query)).toEqual([]);
  },
);

test('an oversized query has no results', () => {
  expect(searchCities('Karbala x '.repeat(100_000))).toEqual([]);
});
