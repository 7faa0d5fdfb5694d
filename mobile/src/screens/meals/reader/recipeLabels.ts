import { fold } from '../../../utils/text';
import { parseServings } from './parsedRecipe';

export type RecipeSection = 'ingredients' | 'steps';

const MAX_LABEL_LENGTH = 45;

// All patterns match text without case or accents.
const INGREDIENTS_HEADING =
  /^\W*(ingredi|zutaten|składniki|hozzavalok|suroviny|ainekset|malzemeler|(what )?you(.ll| will)? need)/;
const STEPS_HEADING = new RegExp(
  '^\\W*(instructions|directions|method|steps|how to make.*|prepara[a-z]+|zubereitung|anleitung|etapes|procedimento|' +
    'instrucciones|elaboracion|bereiding(swijze)?|modo de preparo|przygotowanie|elkeszites|postup|fremgangsmade)\\W*$',
);
const SERVINGS_BEFORE_NUMBER =
  /^\W*(?:serves|servings?(?: size)?|yields?|makes|por[tcz][a-z]+|rendimento)\W*(\d+)(?! ?(?:g|ml|oz|cups?)\b|\d)/;
const SERVINGS_AFTER_NUMBER =
  /(\d+)(?: ?(?:[-–]|to) ?\d+)? (?:\(\w+\) )?(?:servings?|people|person|pessoas|por(?:t|c|z)(?:io|oe|j|i)|raciones|adag)/;

/** The section that `line` is the heading of, if it is one. */
export function matchSectionHeading(line: string): RecipeSection | null {
  if (line.length > MAX_LABEL_LENGTH) return null;
  const label = fold(line);
  if (INGREDIENTS_HEADING.test(label)) return 'ingredients';
  return STEPS_HEADING.test(label) ? 'steps' : null;
}

/** The number in a label such as "Serves 4" or "2–4 portions". */
export function matchServingsLabel(line: string): number | null {
  if (line.length > MAX_LABEL_LENGTH) return null;
  const label = fold(line);
  return parseServings((SERVINGS_BEFORE_NUMBER.exec(label) ?? SERVINGS_AFTER_NUMBER.exec(label))?.[1] ?? '');
}
