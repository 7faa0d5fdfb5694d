import type { z } from 'zod';
import { useRecordSaver } from '../../../components/form/useRecordSaver';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { plainDateSchema } from '../../../utils/dates';
import { seedWateringLog } from '../edits/plants';
import { plantKind, plantSchema, type Plant } from '../kinds';
import { FUTURE_DATE_MESSAGE } from '../rules/labels';

const DEFAULT_INTERVAL_DAYS = 7;

const formSchema = plantSchema.extend({ lastWatered: plainDateSchema.nullable() });

export type PlantValues = z.input<typeof formSchema>;

type PlantFormState = SchemaForm<PlantValues, z.output<typeof formSchema>> & { record: Plant | undefined };

/** `lastWatered` applies to a new plant only. It becomes the first entry of the watering log. */
export function usePlantForm(plantId: string | undefined): PlantFormState {
  const records = useRecords();
  const today = useToday();
  const { record, save } = useRecordSaver(plantKind, plantId);

  const form = useSchemaForm({
    schema: formSchema,
    defaults: record
      ? { ...record, lastWatered: null }
      : { name: '', location: '', intervalDays: DEFAULT_INTERVAL_DAYS, photoId: null, note: '', lastWatered: today },
    onSubmit({ lastWatered, ...fields }): void {
      if (lastWatered && lastWatered > today) return form.setError('lastWatered', { message: FUTURE_DATE_MESSAGE });
      records.batch(() => {
        const savedId = save(fields);
        if (lastWatered) seedWateringLog(records, savedId, lastWatered);
      });
    },
  });

  return { ...form, record };
}
