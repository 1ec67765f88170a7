import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@nightjar/domain/api/errors';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

export interface ZodForm<Values extends FieldValues, Clean = Values> extends UseFormReturn<
  Values,
  unknown,
  Clean
> {
  submit: () => void;
  busy: boolean;
  /** Off while saving, so that `onSubmit` can leave the screen without a question. */
  dirty: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
}

export type FormOf<Schema extends z.ZodType<FieldValues, FieldValues>> = ZodForm<
  z.input<Schema>,
  z.output<Schema>
>;

/** A form checked by the schema that the server uses, whose refusals land beside the same inputs. */
export function useZodForm<Values extends FieldValues, Clean extends FieldValues>(
  schema: z.ZodType<Clean, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (clean: Clean) => unknown,
): ZodForm<Values, Clean> {
  const form = useForm<Values, unknown, Clean>({ resolver: zodResolver(schema), defaultValues });
  const [error, setError] = useState<unknown>();
  // State would come too late for the second of two quick taps.
  const sending = useRef(false);
  const { isDirty, isSubmitting } = form.formState;

  function place(failure: unknown) {
    const fields = failure instanceof ApiError ? failure.body.fields : undefined;
    const problems = Object.entries(fields ?? {}) as [FieldPath<Values>, string][];
    const ours = problems.filter(([name]) => form.getValues(name) !== undefined);
    ours.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (ours.length === 0) setError(failure);
  }

  function submit() {
    if (sending.current) return;
    sending.current = true;
    setError(undefined);
    void form
      .handleSubmit((clean) => onSubmit(clean))()
      .catch(place)
      .finally(() => (sending.current = false));
  }

  return { ...form, submit, error, busy: isSubmitting, dirty: isDirty && !isSubmitting };
}
