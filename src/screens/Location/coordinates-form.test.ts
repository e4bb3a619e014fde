import { parseCoordinatesForm, suggestTimeZones } from './coordinates-form';

const FORM = {
  name: '',
  latitude: '32.616',
  longitude: '44.024',
  timeZone: '',
};

test.each(['۳۲٫۶۱۶', '32,616', ' ٣٢.٦١٦ '])(
  '"%s" is latitude 32.616',
  latitude => {
    expect(parseCoordinatesForm({ ...FORM, latitude }).city.latitude).toBe(
      32.616,
    );
  },
);

test('zero is a valid coordinate', () => {
  expect(
    parseCoordinatesForm({ ...FORM, latitude: '0', longitude: '0' }).city,
  ).toMatchObject({ latitude: 0, longitude: 0 });
});

test('an empty name and zone come from the nearest city', () => {
  expect(parseCoordinatesForm(FORM).city).toMatchObject({
    name: 'Karbala',
    timeZone: 'Asia/Baghdad',
  });
});

test('a zone is accepted in any case and with spaces', () => {
  expect(
    parseCoordinatesForm({ ...FORM, timeZone: 'america/new york' }).city
      .timeZone,
  ).toBe('America/New_York');
});

test.each([
  ['latitude', '91', 'latitudeRange'],
  ['longitude', '-181', 'longitudeRange'],
  ['latitude', 'north', 'notANumber'],
  ['timeZone', 'Mars/Olympus', 'unknownZone'],
  ['name', 'x'.repeat(61), 'nameTooLong'],
])('an invalid %s is refused with its cause', (field, value, expectedError) => {
  expect(parseCoordinatesForm({ ...FORM, [field]: value })).toEqual({
    errors: { [field]: expectedError },
  });
});

test('part of a zone’s name suggests it', () => {
  expect(suggestTimeZones('baghd')).toEqual(['Asia/Baghdad']);
});
