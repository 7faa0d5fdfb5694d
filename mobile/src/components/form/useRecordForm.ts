import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { Kind, Stored } from '../../services/store/kind';
import { useRecordSaver } from './useRecordSaver';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

interface RecordFormOptions<Fields extends object, Draft extends FieldValues> {
  kind: Kind<Fields, Draft>;
  /** The record to edit. Without one, the form creates. */
  id?: string | null;
  /** What a new record starts with. */
  defaults: NoInfer<DefaultValues<Draft>>;
  onSaved?: (id: string, fields: Fields) => unknown;
}

export type RecordForm<Fields, Draft extends FieldValues> = SchemaForm<Draft, Fields> & {
  /** As it was when the form opened. Undefined for a new one. */
  record: Stored<Fields> | undefined;
};

export function useRecordForm<Fields extends object, Draft extends FieldValues>({
  kind,
  id,
  defaults,
  onSaved,
}: RecordFormOptions<Fields, Draft>): RecordForm<Fields, Draft> {
  const { record, save } = useRecordSaver(kind, id);
  const form = useSchemaForm({
    schema: kind.schema,
    defaults: { ...defaults, ...record },
    onSubmit: (fields) => {
      const savedId = save(fields);
      return onSaved?.(savedId, fields);
    },
  });
  return { ...form, record };
}
