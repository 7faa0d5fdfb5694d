import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useRecordSaver } from '../../../components/form/useRecordSaver';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { isSpecialDayPinned, setPinned } from '../edits/specialDays';
import { specialDayKind, specialDaySchema, type SpecialDay } from '../kinds';

const formSchema = specialDaySchema.extend({ pinned: z.boolean() });

export type SpecialDayValues = z.input<typeof formSchema>;

type SpecialDayFormState = SchemaForm<SpecialDayValues, z.output<typeof formSchema>> & {
  record: SpecialDay | undefined;
};

const DEFAULTS = {
  title: '',
  date: '',
  type: 'birthday',
  yearly: true,
  isYearKnown: true,
  remindDaysBefore: 1,
  note: null,
} as const;

export function useSpecialDayForm(specialDayId: string | undefined): SpecialDayFormState {
  const records = useRecords();
  const showToast = useToast();
  const { record, save } = useRecordSaver(specialDayKind, specialDayId);
  const [wasPinned] = useState(() => record !== undefined && isSpecialDayPinned(records, record.id));

  const form = useSchemaForm({
    schema: formSchema,
    defaults: { ...DEFAULTS, ...record, pinned: wasPinned },
    onSubmit: ({ pinned, ...fields }) => {
      records.batch(() => {
        const savedId = save(fields);
        const hasPinChanged = savedId === record?.id ? pinned !== wasPinned : pinned;
        if (hasPinChanged) setPinned(records, savedId, pinned);
      });
      if (!record) showToast('Special day added');
    },
  });

  // Selecting a type resets `yearly` to that type's default.
  const { subscribe, setValue } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name === 'type') setValue('yearly', values.type !== 'countdown', { shouldDirty: true });
        },
      }),
    [subscribe, setValue],
  );

  return { ...form, record };
}
