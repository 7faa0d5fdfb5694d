import { repositoryRoot } from '@twofold/dev/environment';
import { budgetSample } from '@twofold/dev/sample/budget';
import { addSampleEvent, calendarSample } from '@twofold/dev/sample/calendar';
import { documentsSample } from '@twofold/dev/sample/documents';
import { mealsSample } from '@twofold/dev/sample/meals';
import type { Sample } from '@twofold/dev/sample/sample';
import { createSmartHomeSample } from '@twofold/dev/sample/smartHome';
import { pendingTap } from '@twofold/dev/stand-ins/browser/notifications';
import { hasPasscode } from '@twofold/dev/stand-ins/browser/screenLock';
import { fixedRecognizedText } from '@twofold/dev/stand-ins/browser/textRecognizer';
import { GROCER_RECEIPT_TEXT } from '@twofold/dev/stand-ins/fixedTextRecognizer';
import { createAllDayTiming } from '@twofold/mobile/src/screens/calendar/exports';
import { documentFolderKind } from '@twofold/mobile/src/screens/documents/exports';
import { createRule } from '@twofold/mobile/src/utils/recurrence';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, type Phone } from '../support';
import { DocumentsPage } from '../support/documents';
import { createShoppingSample } from '../support/lists';
import { getButton, getTextbox } from '../support/locators';
import { auditScreen, auditStep } from '../support/screens/audit';
import { LONG_TITLE, LONG_WORD, longTitlesSample } from '../support/screens/longTitles';
import { openRoute, prepareTour } from '../support/screens/tour';
import { test as base } from '../support/smartHome';
import { chooseImportFile } from '../support/transfer';

const CARDS_CSV = `_id,store,cardid,barcodetype
1,${LONG_TITLE},0042,QR_CODE
2,${LONG_WORD},${'1234567890'.repeat(6)},QR_CODE
3,Lido,0043,QR_CODE
4,Library,0044,CODE_128
5,Bakery,0045,CODE_128
6,Garden centre,,CODE_128
`;

const weeklyEventSample: Sample = {
  ...calendarSample,
  fill({ owner, today }) {
    const rule = createRule({ frequency: 'weekly' });
    addSampleEvent(owner.records, 'Climbing', createAllDayTiming(today, today), { rule });
  },
};

const emptyFolderSample: Sample = {
  kinds: [],
  fill: ({ owner }) => void owner.records.create(documentFolderKind, { name: LONG_TITLE }),
};

const test = base.extend<{
  /** Pairs two phones with `samples` and long titles, and opens `routeName` on the owner's. */
  launchAtRoute: (routeName: string, ...samples: Sample[]) => Promise<Phone>;
}>({
  launchAtRoute: ({ newCouple }, use) =>
    use(async (routeName, ...samples) => {
      const { owner, visits } = await prepareTour(newCouple, [...samples, longTitlesSample]);
      const visit = visits.find(({ destination }) => destination.name === routeName);
      await openRoute(owner, visit);
      return owner;
    }),
});

async function closeSheet({ page }: Phone) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('Every screen', () => {
  test.slow();

  test('of renaming a list, and of a deleted one', async ({ launchAtRoute }) => {
    const phone = await launchAtRoute('List', createShoppingSample('Milk'));
    await auditStep(phone, ['List options', 'Rename list'], 'Rename list');
    await phone.set(pendingTap, { name: 'List', params: { listId: randomUUID() } });
    await auditStep(phone, [], 'This list has been deleted');
  });

  test('of the recurrence scope', async ({ launchAtRoute }) => {
    const phone = await launchAtRoute('Event', weeklyEventSample);
    await auditStep(phone, ['Delete'], 'Delete repeating event');
    await closeSheet(phone);
    await getButton(phone, 'Edit').click();
    await getTextbox(phone, 'Title').fill('Bouldering');
    await auditStep(phone, ['Save'], 'Save changes for');
  });

  test('of a category’s costs', async ({ launchAtRoute }) => {
    const phone = await launchAtRoute('Budget', budgetSample);
    const categoryBars = getButton(phone, /^[^,]+, €[\d,.]+$/).filter({ has: phone.page.getByRole('progressbar') });
    await categoryBars.first().click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
    await auditScreen(phone.page, 'step-category-costs');
  });

  test('of a scanned receipt', async ({ launchAtRoute }) => {
    const phone = await launchAtRoute('ReceiptScan');
    await phone.set(fixedRecognizedText, GROCER_RECEIPT_TEXT);
    await phone.chooseFiles(getButton(phone, 'Take photo'), join(repositoryRoot, 'dev/sample/receipt.jpg'));
    await auditStep(phone, [], 'Attach photo');
    await auditStep(phone, ['View receipt'], 'Receipt');
  });

  test('of planning a recipe', async ({ launchAtRoute }) => {
    const phone = await launchAtRoute('Recipe', mealsSample);
    await auditStep(phone, ['Plan'], 'Plan for');
  });

  test('of the Documents lock', async ({ couple: { owner } }) => {
    await owner.openModule('Documents');
    await auditStep(owner, ['Cancel'], 'Your documents are locked');
    await auditStep(owner, ['Unlock', 'Someone else'], 'could not confirm');
    await owner.set(hasPasscode, false);
    await auditStep(owner, ['Unlock'], 'Open settings');
  });

  test('of an empty folder and the bin', async ({ newCouple }) => {
    const { owner } = await prepareTour(newCouple, [documentsSample, emptyFolderSample]);
    const documents = await DocumentsPage.open(owner);
    await auditStep(owner, ['Options for Washing machine warranty', 'Move'], 'Move to');
    await closeSheet(owner);

    await documents.getRow(LONG_TITLE).click();
    await auditStep(owner, [], 'Nothing in this folder yet');
    await auditStep(owner, ['Folder options', 'Delete folder'], 'The folder is empty');
    await closeSheet(owner);
    await auditStep(owner, ['Folder options', 'Rename folder'], 'Rename folder');
    await owner.set(pendingTap, { name: 'DocumentBin' });
    await auditStep(owner, ['Empty the bin'], 'Delete for good');
  });

  test('of typing a card', async ({ launchAtRoute }) => {
    const phone = await launchAtRoute('LoyaltyCardForm');
    await auditStep(phone, ['Type number'], 'New card');
    await auditStep(phone, [/^Programme, /], 'Programme');
    await closeSheet(phone);
    await phone.page.getByRole('radio', { name: 'Other' }).click();
    await auditStep(phone, [], 'Other formats');
  });

  test('of importing cards', async ({ launchAtRoute }) => {
    const phone = await launchAtRoute('Import');
    await chooseImportFile(phone, { name: 'catima.csv', bytes: CARDS_CSV });
    await auditStep(phone, [], 'Add 5 cards');
    await auditStep(phone, [/^Show all/], 'Bakery');
  });

  test('of choosing the favourite light', async ({ launchAtRoute, homeAssistant }) => {
    const phone = await launchAtRoute('SmartHomeSettings', createSmartHomeSample(homeAssistant.url));
    await auditStep(phone, [/^Favourite light/], 'Favourite light');
  });
});
