import type { IconName } from '../../../theme/icons';

export const CATEGORY_ICONS: readonly { icon: IconName; label: string }[] = [
  { icon: 'tag', label: 'Tag' },
  { icon: 'shopping-cart', label: 'Trolley' },
  { icon: 'coffee', label: 'Cup' },
  { icon: 'home', label: 'House' },
  { icon: 'zap', label: 'Lightning' },
  { icon: 'truck', label: 'Van' },
  { icon: 'tool', label: 'Spanner' },
  { icon: 'heart', label: 'Heart' },
  { icon: 'shield', label: 'Shield' },
  { icon: 'shopping-bag', label: 'Bag' },
  { icon: 'film', label: 'Film' },
  { icon: 'map', label: 'Map' },
  { icon: 'gift', label: 'Present' },
  { icon: 'book-open', label: 'Book' },
  { icon: 'smartphone', label: 'Phone' },
  { icon: 'music', label: 'Music' },
  { icon: 'scissors', label: 'Scissors' },
  { icon: 'smile', label: 'Smile' },
];

/** Falls back to a tag for an `icon` that only a newer app knows. */
export function getCategoryIcon({ icon }: { icon: string }): IconName {
  return CATEGORY_ICONS.find((option) => option.icon === icon)?.icon ?? 'tag';
}
