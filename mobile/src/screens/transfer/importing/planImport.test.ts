import { areaKinds } from '@twofold/dev/testing/areaKinds';
import { openCouple } from '@twofold/dev/testing/couple';
import { planBytes } from '@twofold/dev/testing/transfer';
import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { eventKind, listOccurrences } from '../../calendar/exports';
import { importCards } from '../../loyaltyCards/exports';
import { importEvents } from './calendarImport';
import { IMPORT_ERRORS } from './plan';
import { planImport } from './planImport';

const CARDS_V1 = '_id,store,note,cardid,barcodetype,headercolor,headertextcolor,starstatus\n1,Pool,,0042,QR_CODE,,,1\n';
const CARDS_V2 = '2\n\n_id\n\n_id,store,note,cardid,barcodetype\n1,Pool,,0042,QR_CODE\n\ncardId,groupId\n';
const CHOIR = createCalendar(
  'Choir',
  'DTSTART:20270302T190000Z',
  'RRULE:FREQ=WEEKLY;COUNT=3',
  'EXDATE:20270309T190000Z',
);
const TRIP = createCalendar('Trip', 'DTSTART;VALUE=DATE:20270710', 'DTEND;VALUE=DATE:20270713');

let records;

beforeEach(async () => {
  records = (await openCouple(areaKinds)).owner;
});

function createCalendar(title, ...lines) {
  const event = ['BEGIN:VEVENT', `UID:${title}`, `SUMMARY:${title}`, ...lines, 'END:VEVENT'];
  return Buffer.from(['BEGIN:VCALENDAR', ...event, 'END:VCALENDAR'].join('\r\n'), 'latin1');
}

async function importCalendar(bytes, participant = 'both') {
  const plan = await planBytes(bytes, 'download', records);
  await importEvents(records, plan, participant);
  return plan;
}

function listSpans() {
  return listOccurrences(records, { from: '2027-01-01', toExclusive: '2028-01-01' }, 'UTC').map(({ span }) => span);
}

describe('a calendar', () => {
  it('weekly from 2 March with COUNT=3 and 9 March excluded gives 2 and 16 March', async () => {
    await importCalendar(CHOIR);

    expect(listSpans()).toMatchObject([{ firstDate: '2027-03-02' }, { firstDate: '2027-03-16' }]);
  });

  it('all-day from 10 to 13 July covers 10 to 12 July', async () => {
    await importCalendar(TRIP);

    expect(listSpans()).toMatchObject([{ firstDate: '2027-07-10', lastDate: '2027-07-12' }]);
  });

  it('is not saved by planning', async () => {
    await planBytes(TRIP, 'trip.ics', records);

    expect(records.all(eventKind)).toEqual([]);
  });

  it('is assigned to the chosen participant', async () => {
    await importCalendar(TRIP, records.memberId);

    expect(records.all(eventKind)).toMatchObject([{ participant: records.memberId }]);
  });

  it('adds nothing the second time', async () => {
    await importCalendar(TRIP);

    expect(await importCalendar(TRIP)).toMatchObject({ drafts: [], skipped: [{ title: 'Trip' }] });
  });

  it('may fold a line inside a multi-byte character', async () => {
    await importCalendar(createCalendar('Caf\xc3\r\n \xa9', 'DTSTART:20270302T190000Z'));

    expect(records.all(eventKind)).toMatchObject([{ title: 'Café' }]);
  });

  it('may be a zip of several files, of which a damaged one is skipped', async () => {
    const zip = zipSync({ 'a.ics': CHOIR, 'Takeout/b.ICS': TRIP, 'c.ics': TRIP.subarray(0, 50) });

    const { drafts, skipped } = await importCalendar(zip);

    expect(drafts.map(({ fields }) => fields.title)).toEqual(['Choir', 'Trip']);
    expect(skipped).toEqual([{ title: 'c.ics', reason: expect.stringContaining('damaged') }]);
  });
});

describe.each([
  ['1', CARDS_V1],
  ['2', CARDS_V2],
])('a Catima export of version %s', (_version, csv) => {
  it.each([
    ['LF', strToU8(csv)],
    ['CRLF', strToU8(csv.replaceAll('\n', '\r\n'))],
    ['a byte-order mark', strToU8(`\ufeff${csv}`)],
    ['a zip', zipSync({ 'catima.csv': strToU8(csv) })],
    ['a zip with a parent directory', zipSync({ 'export/catima.csv': strToU8(csv) })],
  ])('imports with %s', async (_name, bytes) => {
    const plan = await planBytes(bytes, 'download', records);

    expect(plan).toMatchObject({ cards: [{ draft: { programme: 'Pool', number: '0042' } }], skipped: [] });
  });

  it('adds nothing the second time', async () => {
    importCards(records, await planBytes(strToU8(csv), 'catima.csv', records));

    expect(await planBytes(strToU8(csv), 'catima.csv', records)).toMatchObject({
      cards: [],
      skipped: [{ title: 'Pool' }],
    });
  });
});

describe.each([
  ['UTF-8', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16LE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
])('%s with a byte-order mark', (_encoding, encodeText) => {
  const encodeCalendar = (title) => encodeText(TRIP.toString().replace('SUMMARY:Trip', `SUMMARY:${title}`));

  it.each([
    ['non-ASCII characters', 'Café 🎉', 'Café 🎉'],
    ['a folded line', 'Ca\r\n fé', 'Café'],
    ['a character whose UTF-16 bytes equal a fold', 'ਪਾਠ', 'ਪਾਠ'],
  ])('imports a calendar with %s', async (_content, title, expectedTitle) => {
    await importCalendar(encodeCalendar(title));

    expect(records.all(eventKind)).toMatchObject([{ title: expectedTitle }]);
  });

  it('imports a Catima export', async () => {
    const plan = await planBytes(encodeText(CARDS_V2.replace('Pool', 'Bäckerei')), 'download', records);

    expect(plan).toMatchObject({ cards: [{ draft: { programme: 'Bäckerei' } }] });
  });
});

it('images in a Catima zip are reported as skipped', async () => {
  const zip = zipSync({ 'catima.csv': strToU8(CARDS_V2), 'card_1_front.png': new Uint8Array(99) });

  expect((await planBytes(zip, 'catima.zip', records)).skipped).toMatchObject([{ title: '1 card picture' }]);
});

it.each([
  ['empty.ics', new Uint8Array(), IMPORT_ERRORS.empty],
  ['photo.jpg', Uint8Array.of(0xff, 0xd8, 0xff), IMPORT_ERRORS.unknownFile],
  ['letter.docx', zipSync({ 'word/document.xml': TRIP }), IMPORT_ERRORS.unknownZip],
  ['twofold.json', strToU8('{"format":"twofold-export"}'), IMPORT_ERRORS.partOfExport],
  ['latin1.ics', createCalendar('Caf\xe9', 'DTSTART:20270302T190000Z'), IMPORT_ERRORS.unknownEncoding],
  ['latin1.csv', Buffer.from(CARDS_V1.replace('Pool', 'Café'), 'latin1'), 'Save it as UTF-8'],
  ['login.ics', strToU8('<html></html>'), 'isn’t a calendar file'],
  ['truncated.ics', TRIP.subarray(0, 50), 'part of it is missing'],
  ['truncated.zip', zipSync({ 'a.ics': TRIP }).subarray(0, 50), 'damaged or incomplete'],
  ['Expenses.csv', strToU8('Date,Amount\n2027-01-01,5'), 'not a Catima export'],
])('%s is rejected with its cause', async (fileName, bytes, message) => {
  await expect(planBytes(bytes, fileName, records)).rejects.toThrow(message);
});

it.each([
  ['large.ics', TRIP, '20 MB'],
  ['large.csv', strToU8(CARDS_V1), '2 MB'],
])('%s is rejected after reading only its head', async (fileName, head, limit) => {
  const read = vi.fn().mockResolvedValue(head);

  await expect(planImport({ size: 2 ** 32, read }, fileName, { records })).rejects.toThrow(limit);
  expect(read).toHaveBeenCalledOnce();
});

it('a calendar is rejected before the phone has a household', async () => {
  await expect(planBytes(TRIP, 'trip.ics', null)).rejects.toThrow(IMPORT_ERRORS.needsHousehold);
});
