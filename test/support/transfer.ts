import { DocumentsPage } from './documents';
import { getButton } from './locators';
import type { Phone } from './phone';

export async function openTransferPage(phone: Phone, name: 'Import' | 'Export') {
  await phone.openModule('Settings');
  await getButton(phone, new RegExp(`^${name}`)).click();
}

/** Runs the open Export page to its end, and returns the shared zip. */
export async function saveExport(phone: Phone) {
  const documents = new DocumentsPage(phone);
  await getButton(phone, 'Create export').click();
  await documents.answerPrompt();
  await getButton(phone, 'Save or send').click();
  const file = await documents.readOutgoingFile('Share sheet');
  await getButton(phone, 'I have saved it').click();
  return file;
}

export function chooseImportFile(phone: Phone, { name, bytes }: { name: string; bytes: Uint8Array | string }) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  return phone.chooseFiles(getButton(phone, /^Choose (a|another) file$/), file);
}
