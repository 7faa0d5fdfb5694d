import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'One shopping list for both of you, and as many other lists as you like. They work with no signal.',
  tiles: [
    { icon: 'check-circle', label: 'Tap a circle to tick' },
    { icon: 'edit-2', label: 'Tap a name to edit' },
    { icon: 'trash-2', label: 'Swipe left to delete' },
  ],
  tips: [
    'Type the amount with the name, such as “2 l milk”. Paste several lines to add them all.',
    'Adding something that is already on the list adds the amounts up, if their units fit.',
    'Shopping is sorted by aisle. Choose another aisle for an item, and it goes there from then on.',
    'Clear ticked tidies the list. What you cleared comes back as a suggestion when you type.',
    'Hands full? Tell Siri or Google Assistant “Add eggs to shopping list in Twofold”.',
  ],
};
