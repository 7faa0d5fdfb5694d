import { defineChangeSource, getEditVerb } from '../../navigation/alerts/changeSource';
import { loyaltyCardKind } from './kinds';
import { summarizeCard } from './summaries';

export const changeSources = [
  defineChangeSource(loyaltyCardKind, (card, context) => ({
    ...summarizeCard(card, context),
    action: getEditVerb(card),
  })),
];
