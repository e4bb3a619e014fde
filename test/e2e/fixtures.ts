import { test as base, expect } from '@playwright/test';
import { PreviewDriver } from '../../dev/driver/preview-driver';

/** Every browser test also fails on a console error or a request that leaves the page's origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && problems.push(message.text()),
    );
    page.on('request', request => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await provide(new PreviewDriver(page));
    expect(problems).toEqual([]);
  },
});

export function listPlaybacks({ page }) {
  return page.evaluate(() =>
    window.previewServices.audioPlayer.playbacks.map(
      ({ title, trigger, state }) => ({ title, trigger, state }),
    ),
  );
}

export { expect };
