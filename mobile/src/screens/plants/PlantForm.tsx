import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotoField } from '../../components/form/PhotoField';
import { StepperField } from '../../components/form/StepperField';
import { TextField } from '../../components/form/TextField';
import { NotificationPermissionHint } from '../../components/NotificationPermissionHint';
import { useConfirm } from '../../context/ConfirmContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { counted } from '../../utils/text';
import { LocationField } from './components/LocationField';
import { deletePlant } from './edits/plants';
import { usePlantForm } from './hooks/usePlantForm';
import { MAX_INTERVAL_DAYS, type Plant } from './kinds';

const INTERVAL_PRESETS = [3, 7, 14, 30].map((value) => ({ value, label: counted(value, 'day') }));

export function PlantForm({ route: { params } }: ScreenProps<'PlantForm'>): ReactElement {
  const form = usePlantForm(params?.plantId);
  const { control, record } = form;
  const records = useRecords();
  const confirm = useConfirm();
  const { open } = useNavigate();

  async function handleDelete({ id, name }: Plant): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'The plant, its photo and its history will be gone for both of you.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      open({ name: 'Plants' });
      deletePlant(records, id);
    }
    return isConfirmed;
  }

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit plant' : 'New plant'}
      deleteLabel="Delete plant"
      onDelete={record && (() => handleDelete(record))}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Basil, fern, monstera…"
        autoFocus={!record}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('location')}
      />
      <LocationField control={control} />
      <ChoiceField control={control} name="intervalDays" label="Water every" options={INTERVAL_PRESETS} />
      <StepperField
        control={control}
        name="intervalDays"
        label="Days between waterings"
        min={1}
        max={MAX_INTERVAL_DAYS}
      />
      {!record && <DateField control={control} name="lastWatered" label="Last watered" optional />}
      <NotificationPermissionHint />
      <PhotoField control={control} name="photoId" label="Photo" />
      <TextField
        control={control}
        name="note"
        label="Care notes"
        placeholder="Light, feeding, how much water…"
        multiline
      />
    </FormScreen>
  );
}
