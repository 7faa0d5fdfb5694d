import { describe, expect, it } from 'vitest';
import {
  cardFormSchema,
  getInitialValues,
  getNumberEditChanges,
  getProgrammeChanges,
  getScanChanges,
} from './cardForm';

const initialValues = { ...getInitialValues(undefined, 'both'), programme: 'Corner shop' };
const getScannedValues = (symbology, value) => ({ ...initialValues, ...getScanChanges({ symbology, value }) });
const getIssues = (changes) => cardFormSchema.safeParse({ ...initialValues, ...changes }).error?.issues;

describe('a scan', () => {
  it.each([
    ['upc_a', '012345678905', { format: 'ean13', number: '0012345678905', barcodeValue: null }],
    ['upc_e', '01234565', { format: 'upcE', number: '01234565' }],
    ['itf14', '00123456', { format: 'itf', number: '00123456' }],
    ['code128', ']C19826300012', { format: 'gs1_128', number: '9826300012' }],
    ['code128', '10AB\u001D217', { format: 'gs1_128', number: '10AB 217', barcodeValue: '10AB\u001D217' }],
    ['code128', '12 34', { format: 'code128', barcodeValue: '12 34' }],
    ['qr', 'member:7\n', { number: 'member:7', barcodeValue: 'member:7\n' }],
    ['qr', 'x'.repeat(300), { number: 'x'.repeat(200), barcodeValue: 'x'.repeat(300) }],
  ])('of %s keeps its symbology and exact content (case %#)', (symbology, value, expected) => {
    expect(cardFormSchema.parse(getScannedValues(symbology, value))).toMatchObject(expected);
  });

  it('stays in the barcode when the printed number is typed over it', () => {
    const values = getScannedValues('code128', '9794001234');

    const card = cardFormSchema.parse({ ...values, ...getNumberEditChanges(values), number: '634001234' });

    expect(card).toMatchObject({ number: '634001234', barcodeValue: '9794001234' });
  });
});

describe('typed input', () => {
  it.each([
    [{ number: '0 012345 678905' }, { number: '0012345678905', barcodeValue: null }],
    [
      { number: 'AB 12', barcodeValue: ' 4006381 333931' },
      { number: 'AB 12', barcodeValue: '4006381333931' },
    ],
    [{ format: 'code128', number: '12', barcodeValue: 'X7 ' }, { barcodeValue: 'X7' }],
    [{ format: 'code128', number: '12', barcodeValue: '  ' }, { barcodeValue: null }],
  ])('%j is saved as %j', (changes, expected) => {
    expect(cardFormSchema.parse({ ...initialValues, ...changes })).toMatchObject(expected);
  });

  it.each([
    [{ number: '0012345678906' }, 'number', 'check digit'],
    [{ number: ' - ' }, 'number', 'Enter the card’s number'],
    [{ number: '7', barcodeValue: '0012345678906' }, 'barcodeValue', 'check digit'],
  ])('%j is rejected on the field %s', (changes, fieldName, expected) => {
    expect(getIssues(changes)).toMatchObject([{ path: [fieldName], message: expect.stringContaining(expected) }]);
  });
});

describe('choosing a listed programme', () => {
  it('applies its name, colour and suggested format', () => {
    expect(getProgrammeChanges(initialValues, 'lidl plus')).toEqual({
      programme: 'Lidl Plus',
      color: '#FFE100',
      format: 'qr',
    });
  });

  it('keeps a scanned format', () => {
    expect(getProgrammeChanges(getScannedValues('aztec', '123'), 'Tesco Clubcard').format).toBe('aztec');
  });
});
