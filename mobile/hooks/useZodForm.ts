import type { FieldErrors, Refusal } from '@dancecard/domain/refusal';
import { useFormik, type FormikErrors } from 'formik';
import { useRef, useState } from 'react';
import type { ZodType } from 'zod';

type Failure = Pick<Refusal, 'message' | 'fields'>;
type Name<Values> = keyof Values & string;

interface Options<Values, Parsed> {
  schema: ZodType<Parsed>;
  initialValues: Values;
  /** Turns what was typed into what the schema takes, such as "150" into 150. */
  toInput?(values: Values): unknown;
  /** Return or throw a refusal to show it: its `fields` beside their inputs, anything else as `error`. */
  onSubmit(parsed: Parsed, values: Values): Promise<Failure | null | void> | Failure | null | void;
}

export interface ZodForm<Values> {
  values: Values;
  dirty: boolean;
  submitting: boolean;
  /** Some field shows an error. A long form says so by its button, since that field may be out of sight. */
  invalid: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
  /** Props for Field, DateTimeField or ChoiceChips. */
  field<Key extends Name<Values>>(
    name: Key,
  ): { value: Values[Key]; onChange(value: Values[Key]): void; error?: string };
  setValue<Key extends Name<Values>>(name: Key, value: Values[Key]): void;
  /** Changes several at once, so that they are checked together. */
  setValues(changes: Partial<Values>): void;
  submit(): Promise<void>;
  reset(values?: Values): void;
}

export function useZodForm<Values extends object, Parsed>(options: Options<Values, Parsed>): ZodForm<Values> {
  const { schema, initialValues, toInput = (values) => values, onSubmit } = options;
  const [failure, setFailure] = useState<Failure | null>(null);
  const inFlight = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const errors: FieldErrors = {};
      for (const issue of schema.safeParse(toInput(values)).error?.issues ?? []) {
        errors[String(issue.path[0] ?? '')] ??= issue.message;
      }
      return errors as FormikErrors<Values>;
    },
    async onSubmit(values) {
      try {
        setFailure((await onSubmit(schema.parse(toInput(values)), values)) ?? null);
      } catch (thrown) {
        setFailure(thrown as Failure);
      }
    },
  });

  // Nobody is told off while still typing: errors appear with the first try, and then follow each change.
  const errors: FieldErrors = { ...failure?.fields, ...(formik.submitCount > 0 && (formik.errors as FieldErrors)) };
  const names = Object.keys(errors);
  const unplaced = names.find((name) => !(name in formik.values));

  const setValue: ZodForm<Values>['setValue'] = (name, value) => {
    setFailure(null);
    void formik.setFieldValue(name, value);
  };

  return {
    values: formik.values,
    dirty: formik.dirty,
    submitting: formik.isSubmitting,
    invalid: names.length > 0,
    error: names.length === 0 ? failure?.message : unplaced === undefined ? undefined : errors[unplaced],
    field: (name) => ({ value: formik.values[name], onChange: (value) => setValue(name, value), error: errors[name] }),
    setValue,
    setValues(changes) {
      setFailure(null);
      void formik.setValues({ ...formik.values, ...changes });
    },
    async submit() {
      if (inFlight.current) return;
      inFlight.current = true;
      await formik.submitForm().finally(() => (inFlight.current = false));
    },
    reset(values = initialValues) {
      setFailure(null);
      formik.resetForm({ values });
    },
  };
}
