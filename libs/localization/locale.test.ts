import { createLocale } from '.';

const create = (language, overrides) =>
  createLocale({ language, digits: null, hourCycle: 24, ...overrides });

test.each([
  ['en', '05:07'],
  ['ar', '٠٥:٠٧'],
  ['fa', '۰۵:۰۷'],
  ['ur', '05:07'],
])('%s writes a time as %s by default', (language, expectedTime) => {
  expect(create(language).formatMinuteOfDay(307)).toBe(expectedTime);
});

test.each([
  [5, '12:05\u00a0AM'],
  [725, '12:05\u00a0PM'],
  [1056, '5:36\u00a0PM'],
])('minute %i is %s on the 12-hour clock', (minuteOfDay, expectedTime) => {
  expect(create('en', { hourCycle: 12 }).formatMinuteOfDay(minuteOfDay)).toBe(
    expectedTime,
  );
});

test('the digits setting applies to dates', () => {
  expect(
    create('fa', { digits: 'latin' }).formatDate('2027-01-14', 'dayMonthYear'),
  ).toBe('14 ژانویه 2027');
});

test('the digits setting applies to interpolated numbers', () => {
  expect(
    create('ur', { digits: 'local' }).t('common.minutes', { value: 25 }),
  ).toContain('۲۵');
});

test('a later locale does not change the digits of an earlier one', () => {
  const persian = create('fa');
  create('en');
  expect(persian.t('common.minutes', { value: 25 })).toContain('۲۵');
});

test('Arabic has distinct forms for one, two, a few and many', () => {
  const forms = [1, 2, 3, 11].map(count =>
    create('ar').t('reminders.daysBefore', { count }).replace(/[٠-٩]/g, ''),
  );
  expect(new Set(forms).size).toBe(4);
});

test('Nowruz is 1 Farvardin', () => {
  expect(create('fa').formatSolarHijriDate('2027-03-21')).toBe(
    '۱ فروردین ۱۴۰۶',
  );
});

test.each([
  ['en', '4,794'],
  ['tr', '4.794'],
  ['fa', '۴٬۷۹۴'],
])('%s groups thousands as %s', (language, expectedText) => {
  expect(create(language).formatNumber(4794)).toBe(expectedText);
});

test('a place name that looks like a template stays text', () => {
  expect(
    create('en').t('qibla.from', { place: '$t(app.name) {{x}} <b>' }),
  ).toBe('From $t(app.name) {{x}} <b>');
});
