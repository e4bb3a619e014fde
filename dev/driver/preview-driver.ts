import type { Locator, Page } from '@playwright/test';
import type { Settings } from '../../libs/database';
import type { PhoneState, PlaceName } from '../fakes/phone-state';

/** The preview's URL parameters. */
export interface PreviewOptions extends Partial<PhoneState> {
  /** Skips First run, with this place as the manual location. */
  city?: PlaceName;
  settings?: Partial<Settings>;
  /** Adds sample bookmarks, reminders and progress. */
  activity?: boolean;
}

/** A Thursday afternoon in Karbala, 5 Sha'ban 1448. */
const DEFAULT_OPTIONS: PreviewOptions = {
  city: 'karbala',
  now: '2027-01-14T13:11:53Z',
  notifications: 'granted',
};

/** Drives the browser preview for tests, screenshots and benchmarks. */
export class PreviewDriver {
  constructor(readonly page: Page) {}

  /** Opening it again restarts the app on the same stored data. */
  async openApp(options: PreviewOptions = {}): Promise<void> {
    const parameters = Object.entries({
      ...DEFAULT_OPTIONS,
      ...options,
      frame: 'off',
    })
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]);
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
    await this.page.locator('#app button:visible').first().waitFor();
  }

  /** Finds the topmost visible control whose label starts with `label`. */
  findControl(label: string): Locator {
    return this.page
      .locator(
        `[aria-label^=${JSON.stringify(label)}]:is(button, input, [role=tab], [role=radio], [role=switch]):not([aria-hidden=true] *):visible`,
      )
      .last();
  }

  findText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *):visible'));
  }

  async pressControls(...labels: string[]): Promise<void> {
    for (const label of labels) {
      await this.findControl(label).click();
    }
  }

  async openTab(label: string): Promise<void> {
    await this.page.getByRole('tab', { name: label }).click();
  }

  /** Scrolls the content in the middle of the screen. */
  async scrollBy(pixels: number): Promise<void> {
    const { width = 0, height = 0 } = this.page.viewportSize() ?? {};
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, pixels);
  }

  /** Scrolls until a virtualised list has mounted the control. */
  async scrollToControl(label: string): Promise<void> {
    while (!(await this.findControl(label).isVisible())) {
      await this.scrollBy(400);
      await this.page.waitForTimeout(80);
    }
  }

  updatePhone(changes: Partial<PhoneState>): Promise<void> {
    return this.page.evaluate(
      value => window.previewServices.phone.update(value),
      changes,
    );
  }

  getPhoneState(): Promise<PhoneState> {
    return this.page.evaluate(() => window.previewServices.phone.getState());
  }

  async reopenApp(changes: Partial<PhoneState> = {}): Promise<void> {
    await this.updatePhone({ isActive: false });
    await this.updatePhone({ ...changes, isActive: true });
  }
}
