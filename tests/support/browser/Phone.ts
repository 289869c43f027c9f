import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DeviceState } from '../../../dev/preview/device/deviceState';
import type { CoordinatePair } from '../../../src/utils/positions';

/** Operates the app in the preview as a user does. `t` translates into the language of the simulated phone. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  /** Starts the app, or restarts it with its stored data and device state. */
  async launch(): Promise<void> {
    await this.page.goto('/');
  }

  async setDevice(state: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate((value) => window.previewControl.setDevice(value), state);
  }

  goOffline(): Promise<void> {
    return this.setDevice({ isOnline: false });
  }

  goOnline(): Promise<void> {
    return this.setDevice({ isOnline: true });
  }

  setGpsFix([longitude, latitude]: CoordinatePair, accuracyMeters = 3): Promise<void> {
    return this.setDevice({ gpsState: 'available', longitude, latitude, accuracyMeters });
  }

  /** A string has to equal the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** Finds text on the visible screen; a covered screen of the stack stays in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async signIn(email: string): Promise<void> {
    await this.setDevice({ accountEmail: email });
    await this.tapButton(this.t('auth.continueWithGoogle'));
  }

  /** Waits until the app has drawn what it reads from its database and files. A busy app is waited for 8 s at most. */
  async waitUntilSettled(quietMs = 150): Promise<void> {
    await this.page.evaluate((value) => window.previewControl.waitForIdleStorage(value, 8000), quietMs);
  }

  async waitForMap(): Promise<void> {
    await expect(this.page.locator('.leaflet-container').last()).toBeVisible();
  }

  async setCamera(center: CoordinatePair, zoom?: number): Promise<void> {
    await this.waitForMap();
    await this.page.evaluate((camera) => window.previewControl.setCamera(camera.center, camera.zoom), { center, zoom });
  }

  getCamera() {
    return this.page.evaluate(() => window.previewControl.getCamera());
  }

  /** Taps the map at `position`, centring it first if it is off screen or under a control. */
  async tapCoordinate(position: CoordinatePair): Promise<void> {
    const getPixel = () => this.page.evaluate((value) => window.previewControl.getPixel(value), position);
    await this.waitForMap();
    await this.waitUntilSettled();
    if (!(await getPixel()).isTappable) await this.setCamera(position);
    await expect.poll(getPixel).toMatchObject({ isTappable: true });
    const { x, y } = await getPixel();
    await this.page.mouse.click(x, y);
  }

  /** Types a `YYYY-MM-DD` date into the open date picker and confirms it. */
  async pickDate(date: string): Promise<void> {
    const dialog = this.page.getByRole('dialog').last();
    await dialog.locator('input[type=date]').fill(date);
    await dialog.getByRole('button').last().click();
  }
}
