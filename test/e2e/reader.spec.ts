import { listTexts, loadText } from '../../libs/content';
import { expect, test } from './fixtures';

const [LONGEST_TEXT] = listTexts('en')
  .map(({ id }) => loadText(id, 'en'))
  .sort((first, second) => second.segments.length - first.segments.length);

/** The Arabic of the segment under the progress line, and the share of it that has scrolled past. */
function readPosition(page) {
  return page.evaluate(() => {
    const { bottom } = [...document.querySelectorAll('[role=progressbar]')]
      .at(-1)
      .getBoundingClientRect();
    const segment = document
      .elementFromPoint(195, bottom + 2)
      .closest('[role=group]');
    const box = segment?.parentElement.getBoundingClientRect();
    return (
      segment && {
        arabic: segment.firstChild.textContent,
        fraction: (bottom - box.top) / box.height,
      }
    );
  });
}

async function openText(app, { title }) {
  await app.openTab('Duas');
  await app.page.getByRole('searchbox').fill(title);
  await app.pressControls(`${title}, `);
  await app.page.waitForTimeout(500);
}

/** Scrolls far into the longest text and stops near the middle of a segment. */
async function scrollIntoLongestText(app) {
  await app.openApp();
  await openText(app, LONGEST_TEXT);
  await app.scrollBy(30_000);
  let position;
  while (!(position?.fraction > 0.3 && position.fraction < 0.7)) {
    await app.scrollBy(30);
    await app.page.waitForTimeout(700);
    position = await readPosition(app.page);
  }
  return {
    arabic: position.arabic,
    fraction: expect.closeTo(position.fraction, 1),
  };
}

test('the position is restored on reopening', async ({ app, page }) => {
  const expectedPosition = await scrollIntoLongestText(app);
  await app.pressControls('Back', `${LONGEST_TEXT.title}, `);
  await expect.poll(() => readPosition(page)).toEqual(expectedPosition);
});

test('the position is restored after the app is killed', async ({
  app,
  page,
}) => {
  const expectedPosition = await scrollIntoLongestText(app);
  await app.openApp();
  await app.pressControls('Duas', 'Continue reading');
  await expect.poll(() => readPosition(page)).toEqual(expectedPosition);
});

for (const [change, labels] of Object.entries({
  size: Array(4).fill('Larger text'),
  mode: ['Arabic only'],
})) {
  test(`the position survives a change of ${change}`, async ({ app, page }) => {
    const expectedPosition = await scrollIntoLongestText(app);
    await app.pressControls('Text and translation', ...labels, 'Close');
    await expect.poll(() => readPosition(page)).toEqual(expectedPosition);
  });
}

test('the position survives a change of language', async ({ app, page }) => {
  const expectedPosition = await scrollIntoLongestText(app);
  await app.pressControls('Back', 'More', 'Settings', 'Language', 'اردو');
  await app.openApp();
  await page.getByRole('tab').nth(1).click();
  await page.getByRole('button', { name: /[%٪]/ }).click();
  await expect.poll(() => readPosition(page)).toEqual(expectedPosition);
});

test('only segments near the viewport are mounted', async ({ app, page }) => {
  await scrollIntoLongestText(app);
  expect(await page.getByRole('group').count()).toBeLessThan(30);
});

test('a finished text reopens at its start', async ({ app, page }) => {
  await scrollIntoLongestText(app);
  await expect(async () => {
    await app.scrollBy(200_000);
    await expect(page.getByRole('progressbar')).toHaveAttribute(
      'aria-valuenow',
      '100',
      { timeout: 500 },
    );
  }).toPass();
  await app.pressControls('Back', `${LONGEST_TEXT.title}, `);
  await page.waitForTimeout(500);
  await expect(app.findText('Recommended by')).toBeInViewport();
});

test('the index jumps to a section', async ({ app, page }) => {
  await app.openApp();
  await openText(app, LONGEST_TEXT);
  await app.pressControls('Go to');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^7(,|$)/ })
    .click();
  const { arabic } = LONGEST_TEXT.segments.find(
    ({ id }) => id === LONGEST_TEXT.sectionStartIds[6],
  );
  await expect(app.findText(arabic)).toBeInViewport();
});

test('a phrase opens the Reader at its segment', async ({ app, page }) => {
  await app.openApp();
  await app.openTab('Duas');
  await page.getByRole('searchbox').fill('یا سریع الرضا اغفر');
  await app.pressControls('Dua Kumayl, ');
  await expect(
    page.getByRole('group').filter({ hasText: 'سَرِيعَ الرِّضَا'.normalize() }),
  ).toBeInViewport({ ratio: 1 });
});

test('a repeated passage counts taps with a haptic', async ({ app }) => {
  await app.openApp();
  await openText(app, { title: 'Ziyarat Ashura' });
  await app.scrollToControl('Tap to count');
  await app.pressControls('Tap to count', 'Tap to count, 1 of 100');
  await expect(app.findText('2 of 100')).toBeVisible();
  expect((await app.getPhoneState()).hapticEffects).toEqual(['tap', 'tap']);
});

test('the end of Ziyarat Ashura leads to Dua Alqama', async ({ app, page }) => {
  await app.openApp();
  await openText(app, { title: 'Ziyarat Ashura' });
  const { title } = loadText('dua-alqama', 'en');
  await app.scrollToControl(`${title}, Read next`);
  await app.pressControls(`${title}, Read next`);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});
