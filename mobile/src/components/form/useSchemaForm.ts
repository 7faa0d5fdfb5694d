import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type RefObject } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { failureMessage } from './failureMessage';

/** `onSubmit` returns it to keep the form open without an error, such as after a dismissed prompt. */
export const SUBMIT_CANCELLED = Symbol('SUBMIT_CANCELLED');

export interface Submission {
  /** Validates, then runs `onSubmit`, unless that is running already. It never rejects. */
  submit: () => Promise<void>;
  /** The message of what `onSubmit` last threw. */
  failure: string | null;
  /** For `FormScreen`. A form that is given a `close` stays locked once it has saved. */
  latch: RefObject<{ isLocked: boolean; close?: () => void }>;
}

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output> & Submission;

interface SchemaFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  /** Read once, so that a partner's edit never overwrites what is being typed. */
  defaults: NoInfer<DefaultValues<Values>>;
  /** To refuse, throw an error in words for the user, or call the form's `setError` on a field. */
  onSubmit: (output: Output) => unknown;
}

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaults,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues: defaults });
  const [failure, setFailure] = useState<string | null>(null);
  const latch: Submission['latch'] = useRef({ isLocked: false });

  function hasFieldError(): boolean {
    return (Object.keys(form.getValues()) as FieldPath<Values>[]).some((name) => form.getFieldState(name).invalid);
  }

  async function submit(): Promise<void> {
    if (latch.current.isLocked) return;
    latch.current.isLocked = true;
    setFailure(null);

    let isSaved = false;
    try {
      await form.handleSubmit(async (output) => {
        const result = await onSubmit(output);
        isSaved = result !== SUBMIT_CANCELLED && !hasFieldError();
      })();
    } catch (error) {
      setFailure(failureMessage(error));
    }

    if (isSaved && latch.current.close) latch.current.close();
    else latch.current.isLocked = false;
  }

  return { ...form, submit, failure, latch };
}
