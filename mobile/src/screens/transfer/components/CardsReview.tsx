import type { ReactElement } from 'react';
import { useHome } from '../../../context/HomeContext';
import { importCards } from '../../loyaltyCards/exports';
import type { CardsPlan } from '../importing/plan';
import { AdditionReview } from './AdditionReview';
import { EntriesCard } from './EntriesCard';
import type { ReviewProps } from './reviewProps';

export function CardsReview(props: ReviewProps<CardsPlan>): ReactElement {
  const { plan } = props;
  const { records } = useHome();

  return (
    <AdditionReview {...props} itemCount={plan.cards.length} onSave={() => importCards(records, plan)}>
      <EntriesCard
        icon="plus-circle"
        title="New"
        items={plan.cards}
        describeItem={({ draft }) => ({ title: draft.programme, subtitle: draft.number })}
      />
    </AdditionReview>
  );
}
