import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { categoryKind, merchantCategoryKind, type Category } from '../kinds';
import { findCategoryByKeyword, getMerchantKey, parseKeywords, sortCategories } from '../rules/categories';
import { DEFAULT_CATEGORIES } from '../rules/defaultCategories';

const OTHER_ORDER = Number.MAX_SAFE_INTEGER;

export interface CategoryLookup {
  /** By `order`, with Other last. */
  categories: readonly Category[];
  otherCategory: Category;
  /** Returns Other for the id of a deleted category. */
  getCategory: (categoryId: string) => Category;
}

export function getDefaultCategoryId(records: Records, key: string): string {
  return derivedId(records, categoryKind.name, key);
}

const getOtherCategoryId = (records: Records): string => getDefaultCategoryId(records, 'other');

export function seedCategories(records: Records): void {
  records.batch(() => {
    DEFAULT_CATEGORIES.forEach(({ key, name, icon, keywords }, order) => {
      const categoryId = getDefaultCategoryId(records, key);
      records.seed(categoryKind, categoryId, { name, icon, keywords: parseKeywords(keywords), order });
    });
    const other = { name: 'Other', icon: 'tag', keywords: [], order: OTHER_ORDER };
    records.seed(categoryKind, getOtherCategoryId(records), other);
  });
}

export function createCategoryLookup(records: Records, categories = records.all(categoryKind)): CategoryLookup {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const otherCategory = categoriesById.get(getOtherCategoryId(records));
  if (!otherCategory) throw new Error('The category "other" is missing: seedCategories must run first.');
  return {
    categories: sortCategories(categories),
    otherCategory,
    getCategory: (categoryId) => categoriesById.get(categoryId) ?? otherCategory,
  };
}

function readMovableCategories(records: Records): Category[] {
  return sortCategories(records.all(categoryKind)).filter(({ order }) => order !== OTHER_ORDER);
}

/** The `order` that puts a new category just before Other. */
export function getNextCategoryOrder(records: Records): number {
  return (readMovableCategories(records).at(-1)?.order ?? -1) + 1;
}

export function moveCategoryUp(records: Records, categoryId: string): void {
  const categoryIds = readMovableCategories(records).map(({ id }) => id);
  const index = categoryIds.indexOf(categoryId);
  if (index < 1) return;
  categoryIds.splice(index, 1);
  categoryIds.splice(index - 1, 0, categoryId);
  records.batch(() => categoryIds.forEach((id, order) => records.update(categoryKind, id, { order })));
}

/** Its expenses and fixed costs are not edited: `getCategory` resolves them to Other, which cannot be deleted. */
export function deleteCategory(records: Records, categoryId: string): void {
  if (categoryId !== getOtherCategoryId(records)) records.remove(categoryKind, categoryId);
}

function getMerchantCategoryId(records: Records, merchant: string): string {
  return derivedId(records, merchantCategoryKind.name, getMerchantKey(merchant));
}

/** The category learned for `merchant`, else the first whose keywords match it. */
export function suggestCategory(records: Records, merchant: string | null): Category | undefined {
  if (!merchant) return undefined;
  const correction = records.get(merchantCategoryKind, getMerchantCategoryId(records, merchant));
  const learnedCategory = correction && records.get(categoryKind, correction.categoryId);
  return learnedCategory ?? findCategoryByKeyword(records.all(categoryKind), merchant);
}

/** Records `categoryId` for `merchant` if it differs from what a new expense would be given. */
export function learnCategory(records: Records, merchant: string | null, categoryId: string): void {
  if (!merchant || getMerchantKey(merchant) === '') return;
  const suggestedId = suggestCategory(records, merchant)?.id ?? getOtherCategoryId(records);
  if (categoryId === suggestedId) return;
  records.put(merchantCategoryKind, getMerchantCategoryId(records, merchant), { categoryId });
}
