import { useFormik, yupToFormErrors } from 'formik';
import { useCallback, useState } from 'react';
import { ValidationError } from 'yup';

/** @import { FormikValues } from 'formik' */
/** @import { TextInput } from 'react-native' */

/**
 * In place of Formik's `validationSchema`, which turns empty text into undefined before the rules
 * see it.
 * @param {FormikValues} form
 * @param {import('yup').AnyObjectSchema} schema
 */
async function errorsIn(form, schema) {
  try {
    await schema.validate(form, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return yupToFormErrors(error);
  }
}

/**
 * Formik, with the wiring that both forms need.
 * @template {FormikValues} Values
 * @param {Values} initialValues
 * @param {import('yup').AnyObjectSchema} schema Its fields in the order of the screen.
 */
export function useForm(initialValues, schema) {
  const formik = useFormik({
    initialValues,
    validate: (form) => errorsIn(form, schema),
    onSubmit: () => {},
  });
  const [inputs] = useState(() => /** @type {Map<string, TextInput | null>} */ (new Map()));
  const [refused, setRefused] = useState(false);
  const { values, errors, touched, setValues } = formik;

  /** @typedef {keyof Values & string} Name */

  const change = useCallback(
    (/** @type {Partial<Values> | ((current: Values) => Partial<Values>)} */ changes) =>
      void setValues((current) => ({
        ...current,
        ...(typeof changes === 'function' ? changes(current) : changes),
      })),
    [setValues],
  );

  /**
   * A field is not corrected while it is first typed in, nor for being passed over.
   * @param {Name} name
   */
  const errorOf = (name) =>
    refused || (touched[name] && values[name])
      ? /** @type {string | undefined} */ (errors[name])
      : undefined;

  return {
    values,
    change,
    errorOf,

    /** @param {Name} name */
    textProps: (name) => ({
      ref: (/** @type {TextInput | null} */ input) => void inputs.set(name, input),
      value: /** @type {string} */ (values[name]),
      error: errorOf(name),
      onChangeText: (/** @type {string} */ text) => void formik.setFieldValue(name, text),
      onBlur: () => void formik.setFieldTouched(name, true, false),
    }),

    /** Shows every error, and goes to the first. Resolves to its field, if there is one. */
    async firstProblem() {
      const found = await formik.validateForm();
      const name = Object.keys(schema.fields).find((key) => found[key]);
      if (name) {
        setRefused(true);
        inputs.get(name)?.focus();
      }
      return name;
    },
  };
}
