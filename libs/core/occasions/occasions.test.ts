import { KARBALA } from '../../../test/times-contexts';
import { listTexts } from '../../content';
import { getScheduleStatus } from '../prayer-schedule';
import { findWeeklyRecitation, listSuggestions } from '.';

function listSuggestedIds(localTime, hijriOffset = 0) {
  const status = getScheduleStatus(KARBALA, Date.parse(`${localTime}+03:00`));
  return listSuggestions(listTexts('en'), status, hijriOffset).map(
    ({ text, slot }) => `${slot} ${text.id}`,
  );
}

test.each([
  ['Thursday afternoon', '2027-01-14T16:00', 'tonight dua-kumayl'],
  ['Thursday evening', '2027-01-14T20:00', 'tonight dua-kumayl'],
  ['01:00 on Friday', '2027-01-15T01:00', 'tonight dua-kumayl'],
  ['Friday morning', '2027-01-15T07:00', 'today dua-nudba'],
  ['Tuesday evening', '2027-01-12T20:00', 'tonight dua-tawassul'],
  ['the eve of 1 Ramadan', '2027-02-07T20:00', 'tonight dua-iftitah'],
  ['noon on 5 Ramadan', '2027-02-12T13:00', 'today ramadan-day-05'],
])(
  '%s suggests its text among the first three',
  (_name, localTime, expectedSuggestion) => {
    expect(listSuggestedIds(localTime).slice(0, 3)).toContain(
      expectedSuggestion,
    );
  },
);

test('Friday evening does not suggest Kumayl', () => {
  expect(listSuggestedIds('2027-01-15T20:00')).not.toContain(
    'tonight dua-kumayl',
  );
});

test.each(['2027-02-25', '2027-02-27', '2027-03-01'])(
  'Jawshan Kabir leads on the Night of Qadr that begins on %s',
  date => {
    expect(listSuggestedIds(`${date}T21:00`)[0]).toBe(
      'tonight dua-jawshan-kabir',
    );
  },
);

test('the Hijri offset moves a dated text', () => {
  expect(listSuggestedIds('2027-02-12T13:00', 1)).toContain(
    'today ramadan-day-06',
  );
});

test('the ta‘qib is that of the latest prayer', () => {
  expect(
    listSuggestedIds('2027-01-14T16:00').find(id =>
      id.startsWith('afterPrayer'),
    ),
  ).toBe('afterPrayer taqib-asr');
});

test('a night’s weekly recitation begins on the weekday before', () => {
  expect(
    findWeeklyRecitation([{ weekday: 'friday', period: 'night' }]),
  ).toEqual({ weekday: 4, isNight: true });
});
