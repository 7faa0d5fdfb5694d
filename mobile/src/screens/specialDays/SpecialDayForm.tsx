import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { ToggleField } from '../../components/form/ToggleField';
import { NotificationPermissionHint } from '../../components/NotificationPermissionHint';
import type { Option } from '../../components/option';
import { useFormats } from '../../hooks/useFormats';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { DEFAULT_REMINDER_TIME } from '../../services/reminders/reminder';
import { YearKnownField } from './components/YearKnownField';
import { useDeleteSpecialDay } from './hooks/useDeleteSpecialDay';
import { useSpecialDayForm } from './hooks/useSpecialDayForm';
import type { SpecialDay } from './kinds';
import { formatReminderOffset, PIN_HINT } from './rules/labels';

const TYPE_OPTIONS: readonly Option<SpecialDay['type']>[] = [
  { value: 'birthday', label: 'Birthday' },
  { value: 'anniversary', label: 'Anniversary' },
  { value: 'countdown', label: 'Countdown' },
];

const TITLE_PLACEHOLDERS: Record<SpecialDay['type'], string> = {
  birthday: 'Mum’s birthday',
  anniversary: 'Our anniversary',
  countdown: 'Summer holiday',
};

const REMINDER_OPTIONS = [null, 0, 1, 2, 3, 7, 14, 30].map((value) => ({ value, label: formatReminderOffset(value) }));

export function SpecialDayForm({ route: { params } }: ScreenProps<'SpecialDayForm'>): ReactElement {
  const form = useSpecialDayForm(params?.specialDayId);
  const { control, record } = form;
  const [type, remindDaysBefore] = useWatch({ control, name: ['type', 'remindDaysBefore'] });
  const formats = useFormats();
  const deleteSpecialDay = useDeleteSpecialDay();
  const { open } = useNavigate();
  const hasReminder = remindDaysBefore !== null;

  function handleDelete({ id }: SpecialDay): void {
    open({ name: 'SpecialDays' });
    deleteSpecialDay(id);
  }

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit special day' : 'New special day'}
      deleteLabel="Delete special day"
      onDelete={record && (() => handleDelete(record))}
    >
      <ChoiceField control={control} name="type" label="Type" variant="segments" options={TYPE_OPTIONS} />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder={TITLE_PLACEHOLDERS[type]}
        autoFocus={!record}
        returnKeyType="done"
      />
      <DateField control={control} name="date" label="Date" />
      <ToggleField control={control} name="yearly" label="Every year" />
      <YearKnownField control={control} />
      <SelectField
        control={control}
        name="remindDaysBefore"
        label="Reminder"
        hint={hasReminder ? `At ${formats.time(DEFAULT_REMINDER_TIME)}, on both phones` : undefined}
        options={REMINDER_OPTIONS}
      />
      {hasReminder && <NotificationPermissionHint />}
      <ToggleField control={control} name="pinned" label="Pin" hint={PIN_HINT} />
      <TextField control={control} name="note" label="Notes" placeholder="Gift ideas, plans…" multiline />
    </FormScreen>
  );
}
