import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import type { Setting, Signal } from '@twofold/dev/device/device';
import type { DiskImage } from '@twofold/dev/device/disk';
import type {} from '@twofold/dev/device/remote';
import { clockOffset, timeZone } from '@twofold/dev/stand-ins/browser/clock';
import { presence } from '@twofold/dev/stand-ins/browser/lifecycle';
import { launchLink, tappedLink } from '@twofold/dev/stand-ins/browser/links';
import { airplaneMode } from '@twofold/dev/stand-ins/browser/network';
import { isAllowed, type Permission } from '@twofold/dev/stand-ins/browser/permissions';

/** One phone in a browser context of its own: the app is `page`, and the rest is what a person does around it. */
export class Phone {
  constructor(readonly page: Page) {}

  get<Value>(setting: Setting<Value>) {
    return this.page.evaluate((each) => window.phone.device.get(each), setting as Setting<unknown>) as Promise<Value>;
  }

  async set<Value>(setting: Setting<Value>, value: Value) {
    await this.page.evaluate((args) => window.phone.device.set(...args), [setting, value] as [
      Setting<unknown>,
      unknown,
    ]);
  }

  async send<Detail>(signal: Signal<Detail>, detail: Detail) {
    await this.page.evaluate((args) => window.phone.device.send(...args), [signal, detail] as [
      Signal<unknown>,
      unknown,
    ]);
  }

  async switchOn(disk: DiskImage) {
    await this.page.evaluate((image) => window.phone.switchOn(image), disk);
    await this.untilStarted();
  }

  /** Kills the app and starts it again, by a tap on `link` if there is one. */
  async restart(link: string | null = null) {
    await this.set(launchLink, link);
    // An edit is saved from a zero-delay timer, and `readDisk` queues behind that write.
    await this.page.evaluate(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      await window.phone.readDisk();
    });
    await this.page.reload();
    await this.untilStarted();
  }

  setAirplaneMode(isOn: boolean) {
    return this.set(airplaneMode, isOn);
  }

  background() {
    return this.set(presence, 'background');
  }

  foreground() {
    return this.set(presence, 'active');
  }

  openLink(link: string) {
    return this.send(tappedLink, link);
  }

  /** The clock runs on from `instant`. */
  setClock(instant: string) {
    return this.inPhoneSettings(() => this.set(clockOffset, Date.parse(instant) - Date.now()));
  }

  setZone(zone: string) {
    return this.inPhoneSettings(() => this.set(timeZone, zone));
  }

  deny(permission: Permission) {
    return this.inPhoneSettings(() => this.set(isAllowed(permission), false));
  }

  allow(permission: Permission) {
    return this.inPhoneSettings(() => this.set(isAllowed(permission), true));
  }

  /** Waits for the share sheet, closes it, and gives what the app shared. */
  async lastSharedText() {
    const sheet = this.page.getByRole('dialog', { name: 'Share sheet' });
    const text = await sheet.getByRole('blockquote').textContent();
    await sheet.getByRole('button', { name: 'Done' }).click();
    return text ?? '';
  }

  copiedText() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Answers the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
  async pick(value: string) {
    const picker = this.page.getByRole('dialog', { name: /^Pick a (date|time)$/ });
    await picker.locator('input').fill(value);
    await picker.getByRole('button', { name: 'OK' }).click();
  }

  /** Taps a control that opens the camera or a picker, and hands it `files`. */
  async chooseFiles(control: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(files);
  }

  /** Holds a code in front of the open scanner. */
  async scan(value: string, symbology?: string) {
    if (symbology) await this.page.getByLabel('Symbology').selectOption(symbology);
    await this.page.getByLabel('What the camera sees').fill(value);
    await this.page.getByRole('button', { name: 'Show', exact: true }).click();
  }

  async openModule(title: string) {
    await this.page.getByRole('button', { name: 'Menu', exact: true }).click();
    const menu = this.page.getByRole('dialog', { name: 'Menu' });
    await menu.getByRole('button', { name: title, exact: true }).click();
    await expect(menu).toBeHidden();
  }

  // A person has to leave the app to change these, and the app looks again when they come back.
  private async inPhoneSettings(change: () => Promise<void>) {
    const before = await this.get(presence);
    await this.background();
    await change();
    await this.set(presence, before);
  }

  private async untilStarted() {
    await expect(this.page.getByRole('button', { name: 'Use it here' })).toBeHidden();
    await expect(this.page.getByRole('heading').or(this.page.getByRole('button')).first()).toBeVisible();
  }
}
