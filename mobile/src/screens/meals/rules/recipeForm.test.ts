import { describe, expect, it } from 'vitest';
import { createFormValues, recipeFormSchema } from './recipeForm';

const parseForm = (values) => recipeFormSchema.safeParse({ ...createFormValues({ title: 'Soup' }), ...values });

describe('recipeFormSchema', () => {
  it.each([
    ['ingredients', '- 2 leeks\r\n\r\n salt ', ['2 leeks', 'salt']],
    ['steps', '1. Chop.\n\n2. Boil.', ['Chop.', 'Boil.']],
    ['servings', ' 4 ', 4],
    ['servings', '', null],
    ['sourceUrl', 'example.com/soup', 'https://example.com/soup'],
  ])('converts %s %j', (field, text, expected) => {
    expect(parseForm({ [field]: text }).data[field]).toEqual(expected);
  });

  it.each([
    ['steps', 'a'.repeat(2000)],
    ['sourceUrl', `https://example.com/${'a'.repeat(2000)}`],
  ])('accepts more than 200 characters in %s', (field, text) => {
    expect(parseForm({ [field]: text }).success).toBe(true);
  });

  it.each([
    ['title', 'a'.repeat(201)],
    ['servings', '0'],
    ['servings', 'four'],
    ['sourceUrl', 'tel:123'],
  ])('rejects an invalid %s', (field, text) => {
    expect(parseForm({ [field]: text }).error.issues[0].path).toEqual([field]);
  });
});
