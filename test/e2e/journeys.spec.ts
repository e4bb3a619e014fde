import path from 'node:path';
import { expect, listPlaybacks, test } from './fixtures';

async function importFile(app, file) {
  await app.pressControls('More', 'Settings', 'Adhan voice');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControls('Add a recording'),
  ]);
  await chooser.setFiles(file);
}

test('a week with a flight from London to Najaf and the first night of Ramadan', async ({
  app,
}) => {
  await app.openApp({
    city: undefined,
    notifications: 'undetermined',
    place: 'london',
    now: '2027-02-03T09:00Z',
  });
  await app.pressControls('Continue', 'Use my location', 'Allow notifications');

  await app.reopenApp({ now: '2027-02-04T20:00Z' });
  await expect(app.findControl('Dua Kumayl, Tonight')).toBeVisible();

  await app.reopenApp({ now: '2027-02-06T07:00Z', place: 'najaf' });
  await app.pressControls('Done');
  await expect(app.findControl('Change location: Najaf')).toBeVisible();
  await expect
    .poll(async () => (await app.getPhoneState()).pendingNotifications[0].body)
    .toContain('Najaf');

  await app.reopenApp({ now: '2027-02-07T18:00Z' });
  await app.pressControls('Tue 9 Feb');
  await expect(app.findControl('Dua al-Iftitah')).toHaveCount(0);

  await app.reopenApp({ now: '2027-02-08T18:00Z' });
  await expect(app.findText('Eve of 1 Ramadan')).toBeVisible();
  await expect(app.findControl('Dua al-Iftitah, Tonight')).toBeVisible();

  await app.reopenApp({ now: '2027-02-09T01:00Z' });
  await expect(
    app.findText('Ramadan, day 1 · expected, subject to moon sighting'),
  ).toBeVisible();
  expect(await listPlaybacks(app)).toEqual([]);
});

test('an imported recording plays at prayer time after a restart', async ({
  app,
}) => {
  await app.openApp({ hasVoices: false });
  await importFile(app, path.join(__dirname, '../../assets/audio/chime.wav'));
  await expect(app.findControl('chime, ')).toBeChecked();
  await app.openApp({ hasVoices: false, now: '2027-01-14T17:37+03:00' });
  await expect(
    app.page.getByRole('progressbar', { name: 'Adhan progress' }),
  ).toHaveAttribute('aria-valuenow', '100');
});

test('a file that is not audio is refused', async ({ app }) => {
  await app.openApp();
  await importFile(app, {
    name: 'notes.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('not audio'),
  });
  await expect(
    app.findText('not a recording that this phone can play'),
  ).toBeVisible();
});

test('a swipe turns the calendar’s month', async ({ app, page }) => {
  await app.openApp();
  await app.openTab('Calendar');
  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(80, 305, { steps: 8 });
  await page.mouse.up();
  await expect(app.findText('Ramadan 1448')).toBeVisible();
});

test('the control panel taps a pending notification', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/?city=karbala&notifications=granted&now=2027-01-14T13:00Z');
  await page.getByRole('button', { name: 'Tap' }).first().click();
  await expect(
    page.frameLocator('iframe').getByText('The adhan begins in'),
  ).toBeVisible();
});
