import { fold } from '../../../utils/text';

/** A greeting that ends in the shop's name. */
const GREETING_PREFIX =
  /^(welcome ?to|thanks? ?(you)? ?for ?(shopping|dining|visiting|choosing) ?(at|with)?|(herzlich)? ?willkommen ?(bei|im|in)|bienvenue ?(chez|au|[aà])|benvenut[oi] ?(da|al|a|in)|bienvenidos? ?a|welkom ?(bij|in))/i;

// These two match a line's letters in lower case, without accents or spaces.
const GREETING = new RegExp(
  '^(us$|www|http|hello|please|thank|vielendank|danke|herzlich|gruezi|grussgott|gutentag|merci|bonjour|grazie|gracias|bedankt|towin)|' +
    'welcome|willkommen|bienven|benvenut|welkom|feedback|survey|(your|of|this)receipt|your(chance|visit)',
);
const HEADING = new RegExp(
  '^(your|ihre?|tax|cash|sales?|customer|merchant|official|simplified|original|duplicat[aeo]|duplikat|copy|reprint|receipt|invoice|' +
    'tel|phone|id|no|nr|vat|order|check|table|guest|store|' +
    'bill|kunden|kassen|beleg|bon|zettel|quittung|rechnung|kopie|ticket|de|caisse|client|facture|recu|documento|' +
    'commerciale|divenditaoprestazione|scontrino|fiscale|factura|simplificada|kassabon|klantenbon|factuur)+$',
);

/** A company, tax or phone number after the name. */
const TRAILING_NUMBER = /\([^()]*\d{4}[^()]*\)$|(\b[a-z]-?)?\d[\d -]{6,}$/i;
const ARTICLE = /^(the|le|la|les|el|il|de|het|der|die|das)$/i;
const COMPANY_FORM = /gmbh|sdn\W*bhd|\b(ltd|limited|plc|llc|inc|bhd|ohg|sarl|s\.?r\.?l|s\.p\.a|s\.[al]|b\.v)\.?$/i;
const HEADER_NAME_COUNT = 3;

function removeDecoration(text: string): string {
  return text.replace(/^[\s*=#~_.,:|-]+|[\s*=#~_,:|!-]+$/g, '');
}

function cleanName(line: string): string {
  return removeDecoration(removeDecoration(line).replace(GREETING_PREFIX, '').replace(TRAILING_NUMBER, ''));
}

function getLetters(text: string): string {
  return fold(text).replace(/\P{L}/gu, '');
}

function isShopName(text: string): boolean {
  const letters = getLetters(text);
  const isMostlyLetters = letters.length > text.replace(/\s|#\s*\d+/g, '').length / 2;
  // One repeated letter is a divider or a masked value.
  return isMostlyLetters && new Set(letters).size > 1 && !GREETING.test(letters) && !HEADING.test(letters);
}

/** False for a line that holds only the end of a wrapped name, such as "& Co. Ltd". */
function isCompanyName(text: string): boolean {
  return COMPANY_FORM.test(text) && getLetters(text.replace(COMPANY_FORM, '')).length > 4;
}

/**
 * The first of `lines` that is mostly letters and not a greeting or a heading. That line is often a logo, which
 * recognisers misread, so a company name just below replaces it unless the receipt repeats it.
 */
export function findMerchant(lines: readonly string[]): string | null {
  const [firstName, ...nextNames] = lines.map(cleanName).filter(isShopName).slice(0, HEADER_NAME_COUNT);
  if (!firstName) return null;
  // A logo may print each word on its own line.
  if (ARTICLE.test(firstName) && nextNames[0]) return `${firstName} ${nextNames[0]}`;
  const firstLetters = getLetters(firstName);

  const isMonogram = firstLetters.length <= 3;
  const fullName = nextNames.find((name) => getLetters(name).startsWith(firstLetters));
  if (isMonogram && fullName) return fullName;

  const isRepeated = lines.filter((line) => getLetters(line).includes(firstLetters)).length > 1;
  if (COMPANY_FORM.test(firstName) || (isRepeated && firstLetters.length > 2)) return firstName;
  return nextNames.find(isCompanyName) ?? firstName;
}
