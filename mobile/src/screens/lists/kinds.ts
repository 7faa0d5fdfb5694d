import { z } from 'zod';
import { defineKind, type RecordOf } from '../../services/store/kind';
import { optionalText, requiredText } from '../../utils/validation';

const itemText = requiredText('Enter an item.');

const listSchema = z.object({
  name: requiredText('Give the list a name.'),
  /** True only for Shopping. */
  isDefault: z.boolean().default(false),
  order: z.int().default(0),
});

export const listItemSchema = z.object({
  listId: z.uuid('Choose a list.'),
  text: itemText,
  /** Free text, so "a handful" is as good as "2 l". */
  quantity: optionalText(),
  checked: z.boolean().default(false),
  checkedBy: z.uuid().nullable().default(null),
  order: z.int().default(0),
  /** Identifies the recipe amounts that `quantity` sums, equally on both phones. Empty for a typed item. */
  sourceIds: z.array(z.uuid()).default([]),
});

export const listKind = defineKind({ name: 'list', version: 1, schema: listSchema });

export const listItemKind = defineKind({ name: 'listItem', version: 1, schema: listItemSchema });

/** One for each name ever added, because a cleared item's tombstone keeps no text. */
export const pastItemKind = defineKind({
  name: 'pastItem',
  version: 1,
  // `text` is empty when `uses` is 0.
  schema: z.object({ text: itemText.or(z.literal('')), uses: z.int().min(0), lastListId: z.uuid() }),
});

/** Apart from the past item, so that adding a name on one phone cannot overwrite a correction made on the other. */
export const aisleChoiceKind = defineKind({
  name: 'aisleChoice',
  version: 1,
  // Not an enum: a newer app may know more aisles.
  schema: z.object({ text: itemText, aisle: z.string() }),
});

export const listsKinds = [listKind, listItemKind, pastItemKind, aisleChoiceKind];

export type List = RecordOf<typeof listKind>;
export type ListItem = RecordOf<typeof listItemKind>;
export type PastItem = RecordOf<typeof pastItemKind>;
export type AisleChoice = RecordOf<typeof aisleChoiceKind>;
