import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'See what is left each month, and who owes whom. Twofold never connects to a bank or moves money.',
  tiles: [
    { icon: 'camera', label: 'Scan receipts' },
    { icon: 'repeat', label: 'Track fixed costs' },
    { icon: 'users', label: 'Settle up' },
  ],
  tips: [
    'Net is income minus fixed costs minus expenses. Quarterly and yearly costs are spread over their months.',
    'Expenses are split half each unless you change that. What the joint account pays counts for neither of you.',
    'In Cash flow, tap Income to add yours, or the row that says who owes whom to settle up.',
    'To stop a fixed cost, give it a last month. Deleting it removes it from past months too.',
    'Receipts are read on your phone. Check the amount before you save.',
  ],
};
