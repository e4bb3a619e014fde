import AxeBuilder from '@axe-core/playwright';
import { openScenario } from '../../dev/driver/open-scenario';
import { SCENARIOS } from '../../dev/driver/scenarios';
import { expect, test } from './fixtures';

function listSmallControls(page) {
  return page
    .locator(':is(button, [role=tab], [role=radio], [role=switch]):visible')
    .evaluateAll(controls =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(control => control.ariaLabel),
    );
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`${name} is accessible`, async ({ app, page }) => {
    await openScenario(app, scenario, 'en');
    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect({
      seriousViolations,
      smallControls: await listSmallControls(page),
    }).toEqual({ seriousViolations: [], smallControls: [] });
  });
}

test('with reduced motion a sheet appears in its final position', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openApp();
  const tops = await app.findControl('Fajr, ').evaluate(async tile => {
    tile.click();
    const samples = [];
    for (let frame = 0; frame < 20; frame += 1) {
      await new Promise(requestAnimationFrame);
      samples.push(
        document
          .querySelector('[aria-modal] [aria-label=Close]')
          ?.getBoundingClientRect().top,
      );
    }
    return samples.filter(Boolean);
  });
  expect(new Set(tops).size).toBeLessThanOrEqual(2);
});
