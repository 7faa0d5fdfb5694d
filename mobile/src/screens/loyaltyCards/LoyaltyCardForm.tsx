import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { PersonField } from '../../components/form/PersonField';
import { PhotoField } from '../../components/form/PhotoField';
import { TextField } from '../../components/form/TextField';
import { useConfirm } from '../../context/ConfirmContext';
import { usePorts } from '../../context/PortsContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import type { ScannedCode } from '../../services/ports/codeScanner';
import { BarcodeFields } from './components/BarcodeFields';
import { CardColorField } from './components/CardColorField';
import { CardScanner } from './components/CardScanner';
import { ProgrammeField } from './components/ProgrammeField';
import { deleteCard } from './edits/cards';
import { useCardForm } from './hooks/useCardForm';
import type { LoyaltyCard } from './kinds';
import { getScanChanges } from './rules/cardForm';

/** A new card starts with `scan`. `rescan` is the scanner opened from the fields, to which Back returns. */
type Step = 'scan' | 'fields' | 'rescan';

export function LoyaltyCardForm({ route: { params } }: ScreenProps<'LoyaltyCardForm'>): ReactElement {
  const records = useRecords();
  const confirm = useConfirm();
  const { haptics } = usePorts();
  const { open, back } = useNavigate();
  const form = useCardForm(params?.cardId);
  const { control, record } = form;
  const [step, setStep] = useState<Step>(record ? 'fields' : 'scan');
  const [isProgrammeOpen, setIsProgrammeOpen] = useState(false);
  usePreventRemove(step === 'rescan', () => setStep('fields'));

  function handleScan(code: ScannedCode): void {
    haptics.tick();
    form.applyChanges(getScanChanges(code));
    setIsProgrammeOpen(form.getValues('programme') === '');
    setStep('fields');
  }

  async function confirmDeletion(card: LoyaltyCard): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Delete ${card.programme}?`,
      message: 'The card will be gone for both of you. This cannot be undone.',
      confirmLabel: 'Delete card',
      destructive: true,
    });
    if (!isConfirmed) return false;
    // Also closes the card's viewer beneath this form.
    open({ name: 'LoyaltyCards' });
    deleteCard(records, card.id);
    return true;
  }

  if (step !== 'fields')
    return <CardScanner onScan={handleScan} onTypePress={() => setStep('fields')} onClose={back} />;

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit card' : 'New card'}
      deleteLabel="Delete card"
      onDelete={record && (() => confirmDeletion(record))}
    >
      <ProgrammeField form={form} isOpen={isProgrammeOpen} onOpenChange={setIsProgrammeOpen} />
      <BarcodeFields form={form} onScanPress={() => setStep('rescan')} />
      <PersonField control={control} name="ownerMemberId" label="Whose card" allowBoth />
      <CardColorField form={form} />
      <TextField control={control} name="note" label="Note" placeholder="Points, expiry date…" multiline />
      <PhotoField control={control} name="photoId" label="Photo of the card" />
    </FormScreen>
  );
}
