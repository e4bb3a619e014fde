import { listChapters, loadChapter } from '../../libs/content';
import { createLocale } from '../../libs/localization';
import { expect, listPlaybacks, test } from './fixtures';

const NEW_USER = { city: undefined, notifications: 'undetermined' };

const listPending = async app =>
  (await app.getPhoneState()).pendingNotifications;
const listPendingReminders = async app =>
  (await listPending(app)).filter(({ reminderId }) => reminderId);

test('1. Karbala on 2024-03-21 has the reference times in order', async ({
  app,
  page,
}) => {
  await app.openApp({ ...NEW_USER, now: '2024-03-21T00:30Z' });
  await app.pressControls('Continue', 'Choose a city', 'Enter coordinates');
  await page.getByLabel('Latitude').fill('32.616');
  await page.getByLabel('Longitude').fill('44.024');
  await app.pressControls('Save', 'Continue', 'Not now');
  await expect(
    page.getByRole('button', { name: /^\w+( · Next)?, \d\d:\d\d/ }),
  ).toHaveText([
    /Fajr.*04:54/,
    /Sunrise.*06:06/,
    /Dhuhr.*12:11/,
    /Asr.*15:40/,
    /Sunset.*18:16/,
    /Maghrib.*18:32/,
    /Isha.*19:20/,
    /Midnight.*23:34/,
  ]);
});

test('2. A voice previews to its end offline', async ({ app, context }) => {
  await app.openApp();
  await context.setOffline(true);
  await app.pressControls(
    'More',
    'Settings',
    'Adhan voice',
    'Karbala',
    'Preview Karbala',
  );
  await expect
    .poll(() => listPlaybacks(app))
    .toEqual([
      { title: 'Karbala (preview tone)', trigger: 'user', state: 'finished' },
    ]);
  await expect(app.findText('could not be played')).toHaveCount(0);
});

test('3. Tapping the Maghrib alert plays the adhan in full', async ({
  app,
  page,
}) => {
  await app.openApp();
  await expect.poll(() => listPending(app)).not.toEqual([]);
  const [alert] = await listPending(app);
  await app.updatePhone({ isActive: false });
  await app.updatePhone({ now: new Date(alert.fireAt + 60_000).toISOString() });
  await page.evaluate(
    tap => window.previewServices.notifier.tapNotification(tap),
    alert,
  );
  await app.updatePhone({ isActive: true });
  await expect(page.getByRole('heading', { name: 'Maghrib' })).toBeVisible();
  await expect
    .poll(() => listPlaybacks(app))
    .toEqual([{ title: 'Maghrib', trigger: 'user', state: 'finished' }]);
});

test('4. Opening the app four minutes after Dhuhr plays the adhan once', async ({
  app,
  page,
}) => {
  await app.openApp({ now: '2027-01-14T12:17+03:00' });
  await expect
    .poll(() => listPlaybacks(app))
    .toEqual([{ title: 'Dhuhr', trigger: 'automatic', state: 'finished' }]);
  await app.openApp({ now: '2027-01-14T12:18+03:00' });
  await page.waitForTimeout(1_500);
  expect(await listPlaybacks(app)).toEqual([]);
});

test('5. In London the compass aligns with one vibration', async ({ app }) => {
  await app.openApp({ city: 'london', heading: 90 });
  await app.openTab('Qibla');
  await expect(app.findText(/^Turn right/)).toBeVisible();
  for (const heading of [110, 116, 118, 117]) {
    await app.updatePhone({ heading });
  }
  await expect(app.findText('Aligned')).toBeVisible();
  await expect(app.findText('119°').first()).toBeVisible();
  await expect(app.findText('4,794 km')).toBeVisible();
  expect((await app.getPhoneState()).hapticEffects).toEqual(['aligned']);
});

test('6. With location denied, a city from the search gives the times', async ({
  app,
  page,
}) => {
  await app.openApp({ ...NEW_USER, location: 'denied' });
  await app.pressControls('Continue', 'Use my location');
  await page.getByRole('searchbox').fill('İSTANBUL');
  await app.pressControls('Istanbul', 'Allow notifications');
  await expect(app.findControl('Change location: Istanbul')).toBeVisible();
  await expect(app.findControl('Dhuhr, 13:1')).toBeVisible();
  await expect(
    app.findText('no permission to use your location'),
  ).toBeVisible();
});

test('7. The bookmarked filter lists only Kumayl, and nothing once it is removed', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.pressControls('Duas', 'Bookmark Dua Kumayl', 'Bookmarked');
  await expect(
    page
      .getByRole('button', { name: / min$/ })
      .and(page.locator(':not([aria-hidden=true] *)')),
  ).toHaveText([/Dua Kumayl/]);
  await app.pressControls('Remove bookmark from Dua Kumayl');
  await expect(app.findText('No bookmarks yet')).toBeVisible();
});

test('8. A reminder for Ashura is listed and pending until it is deleted', async ({
  app,
  page,
}) => {
  await app.openApp({ now: '2027-01-10T10:00Z' });
  await app.pressControls(
    'Calendar',
    ...Array(5).fill('Next month'),
    '10 Muharram',
    'Remind me: Ashura',
    '1 day before',
  );
  await page.getByLabel('Time', { exact: true }).fill('20:00');
  await app.pressControls('Save', 'Close', 'Reminders');
  await expect(app.findText('Next: Monday 14 June 2027')).toBeVisible();
  expect((await listPendingReminders(app))[0].fireAt).toBe(
    Date.parse('2027-06-14T20:00+03:00'),
  );
  await app.pressControls('Delete Ashura');
  await expect(
    app.findText('No reminders yet — add one from the calendar.'),
  ).toBeVisible();
  await expect.poll(() => listPendingReminders(app)).toEqual([]);
});

test('9. Three correct answers score 3/5, which the chapter list shows', async ({
  app,
  page,
}) => {
  const [{ id, title }] = listChapters('en');
  await app.openApp();
  await app.pressControls('More', 'History', title);
  await app.scrollToControl('Take quiz');
  await app.pressControls('Take quiz');
  for (const [index, { correctIndex }] of loadChapter(
    id,
    'en',
  ).questions.entries()) {
    await page
      .getByRole('radio')
      .nth(index < 3 ? correctIndex : (correctIndex + 1) % 4)
      .click();
    await app.pressControls(index < 4 ? 'Next question' : 'See result');
  }
  await expect(app.findText(/^3\/5$/)).toBeVisible();
  await app.pressControls('Back to the chapter', 'Back');
  await expect(app.findControl(title)).toContainText('Best 3/5');
});

test('10. Switching to Urdu mirrors the layout and changes every label', async ({
  app,
  page,
}) => {
  const { t } = createLocale({ language: 'ur', digits: null, hourCycle: 24 });
  await app.openApp();
  await app.pressControls('More', 'Settings', 'Language', 'اردو');
  await expect(app.findText(t('settings.deleteAll'))).toBeVisible();
  await app.pressControls(t('common.back'));
  await app.openTab(t('tabs.times'));
  expect(
    (await app.findControl(t('tabs.times')).boundingBox()).x,
  ).toBeGreaterThan((await app.findControl(t('tabs.more')).boundingBox()).x);
  expect(await page.locator('#app').innerText()).not.toMatch(/[A-Za-z]{3}/);
});

test('11. An offset of +1 raises each Hijri date and brings each event a day sooner', async ({
  app,
}) => {
  await app.openApp({ now: '2024-07-17T07:00Z' });
  await app.openTab('Calendar');
  await expect(
    app.findControl('10 Muharram, Wednesday 17 July'),
  ).toHaveAccessibleName(/Ashura/);
  await app.pressControls('More', 'Settings', 'Increase: Hijri date offset');
  await expect(app.findText('Today is 11 Muharram 1446')).toBeVisible();
  await app.pressControls('Back', 'Calendar');
  await expect(
    app.findControl('10 Muharram, Tuesday 16 July'),
  ).toHaveAccessibleName(/Ashura/);
});

test('12. Deleting all data returns to First run with nothing left', async ({
  app,
}) => {
  await app.openApp({ activity: true });
  await expect.poll(() => listPendingReminders(app)).not.toEqual([]);
  await app.pressControls(
    'More',
    'Settings',
    'Delete all my data',
    'Delete everything',
  );
  await expect(app.findText('Choose your language')).toBeVisible();
  expect(await listPending(app)).toEqual([]);
  await app.pressControls(
    'Continue',
    'Use my location',
    'Continue',
    'Not now',
    'Duas',
    'Bookmarked',
  );
  await expect(app.findText('No bookmarks yet')).toBeVisible();
});
