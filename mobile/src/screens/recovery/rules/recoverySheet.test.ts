import { DomUtils, parseDocument } from 'htmlparser2';
import { expect, it } from 'vitest';
import { findRecoveryDetails } from '../../../services/session/recoveryCode';
import { formatRecoveryNote, renderRecoverySheet } from './recoverySheet';

const credentials = { serverUrl: 'https://home.example', code: Array(7).fill('ABCDE').join('-') };
const sheet = {
  ...credentials,
  memberName: '<i>Ada</i> &amp; co',
  householdName: 'https://rose.example',
  formattedDate: '1 March 2027',
};

it('formats a note that can be pasted back', () => {
  expect(findRecoveryDetails(formatRecoveryNote(sheet))).toEqual(credentials);
});

it('renders markup in a name as text', async () => {
  expect(DomUtils.textContent(parseDocument(await renderRecoverySheet(sheet)))).toContain(sheet.memberName);
});
