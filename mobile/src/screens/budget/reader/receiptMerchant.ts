import { fold } from '../../../utils/text';

/** A greeting that ends in the shop's name. */
const GREETING_PREFIX =
  /^(welcome ?to|thanks? ?(you)? ?for ?(shopping|dining|visiting|choosing) ?(at|with)?|(herzlich)? ?willkommen ?(bei|im|in)|bienvenue ?(chez|au|[aà])|benvenut[oi] ?(da|al|a|in)|bienvenidos? ?a|welkom ?(bij|in))/i;

// These two match a line's letters in lower case, without accents or spaces.
const GREETING =
  /^(us$|hello|thank|vielendank|danke|herzlich|merci|bonjour|grazie|gracias|bedankt)|welcome|willkommen|bienven|benvenut|welkom|feedback|survey/;
const HEADING = new RegExp(
  '^(your|ihre?|tax|cash|sales?|customer|merchant|official|simplified|original|duplicate|copy|reprint|receipt|invoice|' +
    'bill|kunden|kassen|beleg|bon|zettel|quittung|rechnung|kopie|ticket|de|caisse|client|facture|recu|documento|' +
    'commerciale|scontrino|fiscale|factura|simplificada|kassabon|klantenbon|factuur)+$',
);

function removeDecoration(text: string): string {
  return text.replace(/^[\s*=#~_.,:|-]+|[\s*=#~_,:|!-]+$/g, '');
}

function isShopName(text: string): boolean {
  const letters = fold(text).replace(/\P{L}/gu, '');
  const isMostlyLetters = letters.length > text.replace(/\s/g, '').length / 2;
  // One repeated letter is a divider or a masked value.
  return isMostlyLetters && new Set(letters).size > 1 && !GREETING.test(letters) && !HEADING.test(letters);
}

/** The first of `lines` that is mostly letters and not a greeting or a heading. */
export function findMerchant(lines: readonly string[]): string | null {
  const names = lines.map((line) => removeDecoration(removeDecoration(line).replace(GREETING_PREFIX, '')));
  return names.find(isShopName) ?? null;
}
