import { useRecordSaver } from '../../../components/form/useRecordSaver';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { loyaltyCardKind, type LoyaltyCard, type LoyaltyCardFields } from '../kinds';
import { cardFormSchema, getInitialValues, type CardFormChanges, type CardFormValues } from '../rules/cardForm';

export type CardForm = SchemaForm<CardFormValues, LoyaltyCardFields> & {
  /** The card as it was when the form opened. Undefined for a new card. */
  record: LoyaltyCard | undefined;
  applyChanges: (changes: CardFormChanges) => void;
};

export function useCardForm(cardId: string | undefined): CardForm {
  const { memberId } = useRecords();
  const { replace } = useNavigate();
  const { record, save } = useRecordSaver(loyaltyCardKind, cardId);
  const form = useSchemaForm({
    schema: cardFormSchema,
    defaults: getInitialValues(record, memberId),
    onSubmit(fields) {
      const savedId = save(fields);
      if (savedId !== cardId) replace({ name: 'LoyaltyCard', params: { cardId: savedId } });
    },
  });
  const { isSubmitted } = form.formState;
  // Reading `isDirty` makes react-hook-form track it. A scan sets values before FormScreen mounts and reads it.
  void form.formState.isDirty;

  function applyChanges(changes: CardFormChanges): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof CardFormValues, value, { shouldDirty: true });
    }
    // Validates all fields, because a new format can resolve the error on the number.
    if (isSubmitted && Object.keys(changes).length > 0) void form.trigger();
  }

  return { ...form, record, applyChanges };
}
