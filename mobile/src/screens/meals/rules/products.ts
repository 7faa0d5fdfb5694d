import { splitQuantity, type Measured, type Quantity } from '../../../utils/quantity';
import { unitSpelt } from '../../../utils/units';
import type { Ingredient } from './ingredient';
import { isEquivalentAmount } from './secondaryAmounts';

const PREPARATIONS =
  'beaten|chilled|chopped|cooked|cored|crumbled|crushed|cubed|cut|deseeded|diced|divided|drained|grated|halved|juiced|mashed|melted|minced|packed|peeled|pitted|pressed|quartered|rinsed|seeded|shredded|sifted|sliced|smashed|softened|thawed|toasted|torn|trimmed|washed|whisked|zested';
const ADVERBS = 'coarsely|finely|freshly|lightly|roughly|thickly|thinly|very';
const REMARKS =
  'about|as needed|at room|for|juice|more|notes?|optional|or more|or to|plus|room temperature|see|to|zest';

/** Captures the connector and the remainder in "200 g / 7 oz flour" and "1 cup plus 2 tbsp flour". */
const SECOND_QUANTITY = /^(\/|or|plus|\+|and) (.+)$/i;
const PARENTHESES = /\(([^()]*)\)/g;
const COMMA_OUTSIDE_PARENTHESES = /, (?![^(]{0,200}\))/;
const COOKING_NOTE = new RegExp(`^(?:${PREPARATIONS}|${ADVERBS}|${REMARKS})\\b`, 'i');
const LEADING_PREPARATION = new RegExp(`^(?:${ADVERBS}) (?:${PREPARATIONS}) (?!and |or )`, 'i');
const ENDS_WITH_ADJECTIVE = new RegExp(`\\b(?:${PREPARATIONS}|fresh|frozen|large|medium|raw|ripe|small)$`, 'i');

/** What to buy for `ingredient`, without cooking notes. "1 cup plus 2 tbsp flour" returns two products. */
export function getProducts({ quantity, description }: Ingredient): Measured[] {
  if (!quantity) return [{ name: description, quantity }];

  const [, connector = '', remainder = ''] = SECOND_QUANTITY.exec(description) ?? [];
  const second = splitQuantity(remainder);
  const name = removeCookingNotes(second.quantity ? second.name : description, quantity);
  if (!quantity.unit && /^garlic cloves?$/i.test(name)) {
    return [{ name: 'garlic', quantity: { ...quantity, unit: unitSpelt('clove') } }];
  }

  const isSum = second.quantity !== null && /plus|and|\+/i.test(connector);
  return isSum
    ? [
        { name, quantity },
        { name, quantity: second.quantity },
      ]
    : [{ name, quantity }];
}

/** Only known notes are removed, so "chocolate (70%)" and "boneless, skinless thighs" stay whole. */
function removeCookingNotes(description: string, quantity: Quantity): string {
  const clauses = description
    .replace(PARENTHESES, (original, content: string) =>
      COOKING_NOTE.test(content) || isEquivalentAmount(content, quantity) ? '' : original,
    )
    .split(COMMA_OUTSIDE_PARENTHESES)
    .map((clause) => clause.trim())
    .filter(Boolean);
  const noteIndex = clauses.findIndex(
    (clause, index) => index > 0 && COOKING_NOTE.test(clause) && !ENDS_WITH_ADJECTIVE.test(clauses[index - 1] ?? ''),
  );
  const name = (noteIndex < 0 ? clauses : clauses.slice(0, noteIndex))
    .join(', ')
    .replace(/ +/g, ' ')
    .replace(/^(\([^()]*\)) (.+)$/, '$2 $1')
    .replace(/^(?:of|de|di) |,$/g, '')
    .replace(LEADING_PREPARATION, '');
  return name || description;
}
