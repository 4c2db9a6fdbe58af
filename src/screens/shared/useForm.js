import { useFormik, yupToFormErrors } from 'formik';
import { useState } from 'react';
import { ValidationError } from 'yup';

/** @import { FormikValues } from 'formik' */

/** A field loses focus as a click begins. Its error waits, or it would move what is being clicked. */
const CLICK_MS = 300;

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
 * Formik, with the wiring that every form needs.
 * @template {FormikValues} Values
 * @param {Values} initialValues
 * @param {import('yup').AnyObjectSchema} schema Its fields in the order of the screen.
 */
export function useForm(initialValues, schema) {
  // Formik's own object is new at every render, which would draw every field again.
  const { values, errors, touched, setValues, setFieldValue, setFieldTouched, validateForm } =
    useFormik({
      initialValues,
      validate: (form) => errorsIn(form, schema),
      onSubmit: () => {},
    });
  // Kept until the next edit, so that a field on another step hears of it when it mounts.
  const [problem, setProblem] = useState(/** @type {{name: string} | null} */ (null));
  const [refused, setRefused] = useState(false);

  /** @typedef {keyof Values & string} Name */

  /** @param {Partial<Values> | ((current: Values) => Partial<Values>)} changes */
  function change(changes) {
    setProblem(null);
    void setValues((current) => ({
      ...current,
      ...(typeof changes === 'function' ? changes(current) : changes),
    }));
  }

  /**
   * A field is not corrected while it is first typed in, nor for being passed over.
   * @param {Name} name
   */
  const errorOf = (name) =>
    refused || (touched[name] && values[name])
      ? /** @type {string | undefined} */ (errors[name])
      : undefined;

  /**
   * For any kind of field: its error, and the call into view when it is the first in the way.
   * @param {Name} name
   */
  const problemProps = (name) => ({
    error: errorOf(name),
    wanted: problem?.name === name ? problem : undefined,
  });

  /** @type {(name: Name, text: string) => void} */
  function enter(name, text) {
    setProblem(null);
    void setFieldValue(name, text);
  }

  return {
    values,
    change,
    errorOf,
    problemProps,

    /** @param {Name} name */
    textProps: (name) => ({
      ...problemProps(name),
      value: /** @type {string} */ (values[name]),
      onChangeText: (/** @type {string} */ text) => enter(name, text),
      onBlur: () => void setTimeout(() => setFieldTouched(name, true, false), CLICK_MS),
    }),

    /** @param {Name} name */
    dateProps: (name) => ({
      ...problemProps(name),
      value: /** @type {string} */ (values[name]),
      onChange: (/** @type {string} */ day) => enter(name, day),
    }),

    /** Shows every error, and goes to the first. Resolves to its field, if there is one. */
    async firstProblem() {
      const found = await validateForm();
      const name = Object.keys(schema.fields).find((key) => found[key]);
      if (name) {
        setRefused(true);
        setProblem({ name });
      }
      return name;
    },
  };
}
