import { useFormik, type FormikValues } from 'formik';
import type { Lazy, Schema } from 'yup';
import { showToast } from '../feedback/feedbackStore';
import { useFormDraft } from './useFormDraft';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FormControls {
  isDirty: boolean;
  /** Resolves to false when validation fails. */
  submit: () => Promise<boolean>;
}

export interface Form<Values> extends FormControls {
  values: Values;
  /** Props for any field of the kit: `<TextField label="Name" {...form.bind('name')} />`. */
  bind: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  setValues: (changes: Partial<Values>) => void;
}

interface FormOptions<Values> {
  initialValues: Values;
  schema: Schema | Lazy<unknown>;
  onSubmit: (values: Values) => void | Promise<void>;
}

/** Formik for a flat set of values. Errors appear after the first submit and then update live. */
export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values) => onSubmit(values),
  });
  const shouldValidate = !formik.isValid;
  useFormDraft(formik);

  return {
    values: formik.values,
    isDirty: formik.dirty,
    setValues(changes) {
      void formik.setValues({ ...formik.values, ...changes }, shouldValidate);
    },
    bind: (name) => ({
      value: formik.values[name],
      onChange: (value) => void formik.setFieldValue(name, value, shouldValidate),
      error: formik.getFieldMeta(name).error,
    }),
    async submit() {
      if (formik.isSubmitting) return false;
      const [firstError] = Object.values(await formik.validateForm());
      // The invalid field may be scrolled out of view.
      if (firstError) showToast({ status: 'fail', message: 'Check the marked fields.' });
      else await formik.submitForm();
      return !firstError;
    },
  };
}
