import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Phone } from './phone';

/** The screens of the Documents module. */
export class DocumentsPage {
  constructor(readonly phone: Phone) {}

  /** Opens the module from the menu and passes its lock. */
  static async open(phone: Phone) {
    const documents = new DocumentsPage(phone);
    await phone.openModule('Documents');
    await documents.answerPrompt();
    await expect(documents.getButton('Scan')).toBeVisible();
    return documents;
  }

  get page() {
    return this.phone.page;
  }

  get prompt() {
    return this.page.getByRole('dialog', { name: /^(Face or fingerprint|Passcode)$/ });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The row of a document or folder. */
  getRow(name: string) {
    return this.page.getByRole('button').filter({ has: this.page.getByText(name, { exact: true }) });
  }

  getVisibleText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  countStoredFiles() {
    return this.page.evaluate(async () => (await window.phone.readDisk()).files.length);
  }

  async answerPrompt(answer: 'It’s me' | 'Someone else' | 'Cancel' = 'It’s me') {
    await this.prompt.getByRole('button', { name: answer }).click();
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).last().click();
  }

  async submitName(name: string, submitLabel = 'Save') {
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.pressButtons(submitLabel);
  }

  async addFiles(files: Parameters<Phone['chooseFiles']>[1]) {
    await this.pressButtons('Add');
    await this.phone.chooseFiles(this.getButton('Choose files'), files);
  }

  /** Waits for the share sheet or the system viewer, closes it, and returns the file that it received. */
  async readOutgoingFile(dialogName: 'Share sheet' | 'System viewer') {
    const dialog = this.page.getByRole('dialog', { name: dialogName });
    const downloadEvent = this.page.waitForEvent('download');
    await dialog.getByRole('button', { name: 'Download' }).click();
    const download = await downloadEvent;
    const bytes = await readFile(await download.path());
    await dialog.getByRole('button', { name: 'Done' }).click();
    return { name: download.suggestedFilename(), bytes };
  }

  /** Creates a 600 × 800 PNG filled with the CSS colour `color`. */
  async createPhoto(color: string) {
    const dataUrl = await this.page.evaluate((fillStyle) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
      Object.assign(canvas.getContext('2d'), { fillStyle }).fillRect(0, 0, canvas.width, canvas.height);
      return canvas.toDataURL();
    }, color);
    return { name: `${color}.png`, mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
  }
}
