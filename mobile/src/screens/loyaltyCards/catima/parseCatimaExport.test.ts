import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { formatsFor } from '../../../utils/formats';
import { CATIMA_ERRORS, CATIMA_LIMITS } from './limits';
import { parseCatimaExport } from './parseCatimaExport';

const VERSION_2 = `2

_id
Weekly

_id,store,note,validfrom,expiry,balance,balancetype,cardid,barcodeid,barcodetype,barcodeencoding,headercolor,starstatus,lastused,archive
11,Bäckerei,"Tenth loaf free,

ask for ""stamps""",,1806530400000,7.50,EUR,0042,Brötchen-42,QR_CODE,UTF-8,-16750900,1,0,0
12,Pool,,,,0,,4006381333931,,EAN_13,,,0,0,1

cardId,groupId
11,Weekly
`;

const parseBytes = (bytes) => parseCatimaExport(bytes, { zone: 'Europe/Berlin', formats: formatsFor('en-GB') });
const parseText = (text) => parseBytes(strToU8(text));
const parseRows = (...rows) => parseText(['store,cardid,barcodetype', ...rows].join('\n'));

describe('a version 2 export', () => {
  it('yields its cards and no group or link', () => {
    expect(parseText(VERSION_2)).toMatchObject({
      cards: [{ draft: { programme: 'Bäckerei' } }, { draft: { programme: 'Pool' } }],
      skipped: [],
    });
  });

  it('keeps every value of a card', () => {
    expect(parseText(VERSION_2).cards[0]).toMatchObject({
      draft: {
        number: '0042',
        barcodeValue: 'Brötchen-42',
        format: 'qr',
        encoding: 'utf8',
        color: '#0066CC',
        note: 'Tenth loaf free,\n\nask for "stamps"\nBalance: 7.50 EUR\nExpires 1 Apr 2027',
      },
      isFavourite: true,
      warnings: [],
    });
  });

  it.each([
    ['CRLF', strToU8(VERSION_2.replaceAll('\n', '\r\n'))],
    ['a byte-order mark', strToU8(`\uFEFF${VERSION_2}`)],
    ['empty rows', strToU8(VERSION_2.replace('\n12,', '\n\n,,,\n12,'))],
  ])('gives the same result with %s', (_name, bytes) => {
    expect(parseBytes(bytes)).toEqual(parseText(VERSION_2));
  });
});

it.each([',', ';', '\t'])('a single table is read by its header with delimiter %j', (delimiter) => {
  const { cards } = parseText('CardId,headercolor,Store\n007,teal,Nectar'.replaceAll(',', delimiter));

  expect(cards).toMatchObject([{ draft: { programme: 'Nectar', number: '007', format: 'none', color: '#7B2BD1' } }]);
});

it.each([
  ['Shop,012345678905,UPC_A', { format: 'ean13', number: '0012345678905', barcodeValue: null }],
  ['Shop,01234567890,UPC_A', { format: 'ean13', number: '01234567890', barcodeValue: '0012345678905' }],
  ['Shop,400638133393,EAN_13', { format: 'ean13', barcodeValue: '4006381333931' }],
  ['Shop,0123456,UPC_E', { format: 'upcE', barcodeValue: '01234565' }],
  ['Shop,12 34,CODE_128', { format: 'code128', barcodeValue: '12 34' }],
  ['Shop,"id:7\n",QR_CODE', { number: 'id:7', barcodeValue: 'id:7\n' }],
  ['Shop, id:7, QR_CODE', { number: 'id:7', barcodeValue: null }],
  ['Shop,ab1,code_39', { format: 'code39', barcodeValue: 'ab1' }],
])('the row %j keeps the barcode that Catima draws', (row, expected) => {
  expect(parseRows(row).cards[0].draft).toMatchObject(expected);
});

it.each([
  ['Shop,123,MAXICODE', 'cannot draw the barcode type “MAXICODE”'],
  ['Shop,0012345678906,EAN_13', 'check digit'],
])('the row %j becomes a number-only card with a warning', (row, expected) => {
  expect(parseRows(row).cards).toMatchObject([
    { draft: { format: 'none' }, warnings: [expect.stringContaining(expected)] },
  ]);
});

it.each([
  [',123,', 'no name'],
  ['Shop,,', 'no card number'],
  ['Shop,12', 'missing or extra columns'],
  ['Shop, Ltd,12,AZTEC', 'missing or extra columns'],
  ['Shop,4.00638E+12,CODE_128', 'spreadsheet'],
  ['POOL,1,AZTEC', 'twice'],
])('the row %j is skipped with a reason', (row, expected) => {
  expect(parseRows('Pool,1,AZTEC', row)).toMatchObject({
    cards: [{ draft: { programme: 'Pool' } }],
    skipped: [{ reason: expect.stringContaining(expected) }],
  });
});

it.each([
  ['empty', new Uint8Array()],
  ['notCatima', strToU8('date,amount\n2027-01-01,5')],
  ['unknownEncoding', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['damagedCsv', strToU8(VERSION_2.slice(0, VERSION_2.indexOf('loaf')))],
  ['newerVersion', strToU8(VERSION_2.replace('2', '3'))],
  ['oversizedCsv', new Uint8Array(CATIMA_LIMITS.csvBytes + 1)],
  ['tooManyCards', strToU8(`store,cardid\n${'Shop,1\n'.repeat(CATIMA_LIMITS.cardCount + 1)}`)],
])('an unusable file throws the %s message (case %#)', (errorName, bytes) => {
  expect(() => parseBytes(bytes)).toThrow(CATIMA_ERRORS[errorName]);
});

it('a number that a spreadsheet gave decimals is skipped', () => {
  expect(parseText('_id,store,cardid\n1.0,Pool,42.0').skipped).toMatchObject([
    { reason: expect.stringContaining('spreadsheet') },
  ]);
});

describe.each([
  ['zero decimals', '-16750900.0', '1806530400000.0', '5432.0'],
  ['thousands commas', '-16,750,900', '1,806,530,400,000', '5,432'],
  ['thousands points', '-16.750.900,00', '1.806.530.400.000,00', '5.432,00'],
  ['thousands spaces', '-16\u00A0750\u00A0900', '1 806 530 400 000', '5 432'],
  ['a minus sign', '\u221216750900', '1806530400000', '\u22125432'],
  ['a trailing minus', '16750900-', '1806530400000', '5432-'],
  ['negatives in brackets', '(16750900)', '1806530400000', '(5432)'],
  ['an exponent', '-1.6750900E+07', '1.806530400000E+12', '5.432E+03'],
])('a file that a spreadsheet saved with %s', (_format, color, expiry, barcode) => {
  const text = `store;cardid;barcodeid;headercolor;expiry\nPool;42;;${color};${expiry}\nGym;7;${barcode};;`;

  it('keeps the colour', () => {
    expect(parseText(text).cards[0]).toMatchObject({ draft: { color: '#0066CC' }, warnings: [] });
  });

  it('keeps the expiry date', () => {
    expect(parseText(text).cards[0].draft.note).toBe('Expires 1 Apr 2027');
  });

  it('skips a card whose barcode was reformatted', () => {
    expect(parseText(text).skipped).toEqual([{ title: 'Gym', reason: expect.stringContaining('spreadsheet') }]);
  });
});

it('a card number with digit groups is kept in a file that no spreadsheet changed', () => {
  expect(parseText('store,cardid,headercolor\nPool,123.456,-16750900').cards[0].draft.number).toBe('123.456');
});

it.each(['teal', '-1.68E+07', '12.5', '(5', '99999999999'])('the colour %j yields a warning', (color) => {
  expect(parseText(`store,cardid,headercolor\nPool,42,${color}`).cards[0].warnings).toEqual([
    expect.stringContaining('colour'),
  ]);
});

it('a file with mixed line endings yields every card', () => {
  const { cards } = parseText('store,cardid\r\nPool,1\r\nGym,2\nCafe,3\rShop,4\r\n');

  expect(cards.map(({ draft }) => draft.number)).toEqual(['1', '2', '3', '4']);
});

it('a line ending inside a barcode value is kept', () => {
  expect(parseRows('Shop,"a\r\nb",QR_CODE').cards[0].draft.barcodeValue).toBe('a\r\nb');
});
