import { describe, expect, it } from 'vitest';
import { parseReceipt } from './parseReceipt';

/** Lays out `rows` as a till prints them. The text after a `|` is a separate, right-aligned box. */
function createLines(rows, slope = 0) {
  return rows.flatMap((row, rowIndex) =>
    row.split('|').map((text, columnIndex) => {
      const width = text.length * 10;
      const x = columnIndex === 0 ? 0 : 500 - width;
      const height = 20 + width * Math.abs(slope);
      return { text, box: { x, y: rowIndex * 26 + (x + width / 2) * slope - height / 2, width, height } };
    }),
  );
}

function parseRows(rows, { locale = 'en-GB', slope = 0 } = {}) {
  return parseReceipt(createLines(rows, slope), { locale, today: '2027-01-08' });
}

it('reads the total, date and shop', () => {
  expect(parseRows(['Grocer', '05.03.2024', 'TOTAL 23.40'])).toEqual({
    totalMinor: 2340,
    date: '2024-03-05',
    merchant: 'Grocer',
  });
});

it('returns nulls for a photo without text', () => {
  expect(parseRows([])).toEqual({ totalMinor: null, date: null, merchant: null });
});

it('refuses more than 5,000 lines', () => {
  expect(() => parseRows(Array(5001).fill('x'))).toThrow('at most 5000 entries, got 5001');
});

describe('total', () => {
  const cases = [
    ['subtotal, coupon and cash', ['SUBTOTAL|25.40', 'COUPON|-2.00', 'TOTAL|23.40', 'CASH|50.00'], 2340],
    ['an amount on the next row', ['Wine|30.00', 'Offer|-6.60', 'TOTAL', 'EUR 23.40'], 2340],
    ['larger savings', ['TOTAL|8.10', 'TOTAL SAVINGS SINCE MAY|41.00'], 810],
    ['a total rounded down', ['Total|10.02', 'Rounding|-0.02', 'Total|10.00'], 1000],
    ['the rounded total in the rounding row', ['Total|10.02', 'Rounding|10.00'], 1000],
    ['an amount due after a voucher', ['Total|30.00', 'Voucher|-5.00', 'Amount due|25.00'], 2500],
    ['a tip', ['Amount|50.00', 'Tip|10.00', 'Total|60.00'], 6000],
    ['suggested tips', ['Total|50.00', '18% = 9.00 Total 59.00', 'Tip 10.00 Total 60.00'], 5000],
    ['a split payment', ['Total|50.00', 'Gift card|20.00', 'Balance due|30.00'], 5000],
    ['products named like keywords', ['Total yoghurt|2.00', 'Birthday card|3.00', 'Total|5.00'], 500],
    ['a larger loyalty total', ['Total|12.00', 'Visa|12.00', 'Total this year|480.00'], 1200],
    ['a net total after the payment', ['Latte|3.60', 'Visa|3.60', 'Net total|3.00'], 360],
    ['leader dots', ['Pens 30.00', 'TOTAL.......23.40'], 2340],
    ['German', ['Zwischensumme|1.300,00', 'SUMME EUR|1.234,56', 'Geg. BAR|1.250,00', 'Rückgeld|15,44'], 123456],
    ['French', ['SOUS-TOTAL|14,00', 'TOTAL HT|10,00', 'TOTAL TTC|12,00', 'ESPÈCES|20,00'], 1200],
    ['Italian', ['SUBTOTALE|9,00', 'TOTALE COMPLESSIVO|8,50', 'di cui IVA|0,77', 'Contanti|10,00'], 850],
    ['Spanish', ['BASE IMPONIBLE|9,09', 'TOTAL IVA INCLUIDO|10,00', 'EFECTIVO|20,00'], 1000],
    ['Dutch', ['SUBTOTAAL|21,30', 'UW VOORDEEL|3,00', 'TE BETALEN|18,30', 'CONTANT|20,00'], 1830],
    ['a zero read as a letter', ['Zwischensumme|10,40', 'SUMME|9,4O'], 940],
    ['a misread keyword', ['Wein|12,00', 'SUHHE|9,40'], 940],
    ['a typographic apostrophe', ['TOTAL CHF|1’249.50'], 124950],
    ['a space between thousands', ['TOTAL|1 234,56 €'], 123456],
    ['an item count before the amount', ['TOTAL 3|234,56'], 23456],
    ['an item count in the label', ['Coat|40.00', 'Offer|-10.00', 'Total 1 item|30.00'], 3000],
    ['a dash for no cents', ['Total Fr.|48.-', 'MwSt|3.60'], 4800],
    ['a euro sign as the separator', ['NET A PAYER|18€35'], 1835],
    ['an apostrophe as the separator', ["TOTAL|12'75"], 1275],
    ['a tip added to a card payment', ['Total|50.00', 'Visa|50.00', 'Tip|10.00', 'Total|60.00'], 6000],
    ['only an amount paid', ['Subtotal|20.00', 'Tax|1.60', 'Total paid|21.60'], 2160],
    ['an amount paid and change', ['Tea|4.50', 'Bun|2.00', 'Paid|10.00', 'Change|3.50'], 650],
    ['Austrian change', ['Summe|18.76', 'Bar|20.00', 'Restgeld|1.24', 'Einkaufssumme April|122.10'], 1876],
    ['a discounted card among the items', ['Gift card box|24.99', 'Offer|-5.00', 'Total|19.99', 'Cash|20.00'], 1999],
    ['a cash withdrawal', ['Summe|14,98', 'Kartenzahlung|64,98', 'Auszahlung|50,00', 'Gesamt|64,98'], 1498],
    ['a subtotal including tax', ['Subtotaal incl. btw|15,00', 'Korting|2,50', 'Totaal|12,50'], 1250],
    ['savings including coupons', ['TOTAL|21.00', 'TOTAL SAVED INCLUDING COUPONS|64.00'], 2100],
    ['no keyword', ['Tel 01.23.45.67.89', '31.12.2024 23:59', 'VAT 20.00%', 'Tea|4.50', 'Cash|10.00'], 450],
    ['no keyword, but cash and change', ['Tea|4.50', 'Bun|2.00', 'Cash|10.00', 'Change|3.50'], 650],
  ];

  it.each(cases)('is read with %s', (_name, rows, expected) => {
    expect(parseRows(rows).totalMinor).toBe(expected);
  });

  it.each(cases)('is read with %s and no spaces', (_name, rows, expected) => {
    expect(parseRows(rows.map((row) => row.replaceAll(' ', ''))).totalMinor).toBe(expected);
  });

  it.each([-0.08, -0.055, 0.03, 0.055])('stays with its label in a photo with slope %f', (slope) => {
    const items = ['Wholemeal sourdough loaf|5.40', 'Extra virgin olive oil 1 l|20.00'];
    const rows = ['The Corner Shop on Mill Road', ...items, 'SUBTOTAL|25.40', 'TOTAL|23.40', 'CASH|50.00'];
    expect(parseRows(rows, { slope }).totalMinor).toBe(2340);
  });
});

describe('date', () => {
  it.each([
    ['05.03.2024', 'en-US', '2024-03-05'],
    ['05/03/24', 'en-GB', '2024-03-05'],
    ['05/03/24', 'en-US', '2024-05-03'],
    ['25/03/2024', 'en-US', '2024-03-25'],
    ['03/25/2024', 'de-DE', '2024-03-25'],
    ['2024-03-05T15:22', 'en-US', '2024-03-05'],
    ['05.03.202415:11', 'de-DE', '2024-03-05'],
    ['05.03.2415:11', 'de-DE', '2024-03-05'],
    ['05.03.2015:11', 'de-DE', '2020-03-05'],
    ['5. März 2024', 'de-DE', '2024-03-05'],
    ['5 de marzo de 2024', 'es-ES', '2024-03-05'],
    ['MARCH 5, 2024', 'en-US', '2024-03-05'],
    ["05Mar'24", 'en-GB', '2024-03-05'],
    ['1234503/05/2410:15AM', 'en-US', '2024-03-05'],
    ['14:0505-03-24', 'nl-NL', '2024-03-05'],
    ['17:22:0105MAR2024', 'en-GB', '2024-03-05'],
    ['5demarzode2024', 'es-ES', '2024-03-05'],
    ['O5,03.2O24', 'de-DE', '2024-03-05'],
    ['Date: 20240305', 'en-GB', '2024-03-05'],
  ])('reads %s in %s', (text, locale, expected) => {
    expect(parseRows([text], { locale }).date).toBe(expected);
  });

  it.each(['Return by 04/04/2024', 'Gültig bis 04.04.2024', 'Ref 12-03-04-06-77', '30/02/2024', '01/06/2031'])(
    'skips %s',
    (text) => {
      expect(parseRows([text, '05/03/2024']).date).toBe('2024-03-05');
    },
  );

  it('prefers a date beside a time to a product code', () => {
    expect(parseRows(['AB03-04-06', '05-03-24 15:39']).date).toBe('2024-03-05');
  });
});

describe('shop', () => {
  it.each([
    [['*** WELCOME ***', 'Mill Bakery'], 'Mill Bakery'],
    [['Welcome to Mill Bakery!'], 'Mill Bakery'],
    [['WELCOME TO', 'Mill Bakery'], 'Mill Bakery'],
    [['0481 22', 'TAXINVOICE', '-K-U-N-D-E-N-B-E-L-E-G-', 'Mill Bakery'], 'Mill Bakery'],
    [['7 Mill Co (4410233-H)'], '7 Mill Co'],
    [['Grüezi', 'Mill Bakery'], 'Mill Bakery'],
    [['See back of receipt for your chance', 'to win $1000', 'Mill Bakery'], 'Mill Bakery'],
    [['DOCUMENTO COMMERCIALE', 'di vendita o prestazione', 'Il Mulino'], 'Il Mulino'],
    [['MOLINO, S.A. A-12345678'], 'MOLINO, S.A.'],
    [['THE', 'MILL'], 'THE MILL'],
    [['DUPLICATA', 'www.moulin.example', 'Le Moulin'], 'Le Moulin'],
    [['MB', 'MB Bakery'], 'MB Bakery'],
    [['NiLIe', 'Mill Bakery Ltd'], 'Mill Bakery Ltd'],
    [['Millies', 'Mill Bakery Ltd', 'www.millies.example'], 'Millies'],
  ])('of %j is %s', (rows, expected) => {
    expect(parseRows(rows).merchant).toBe(expected);
  });
});
