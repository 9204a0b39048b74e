import { useRef } from 'react';
import { pickChangedValues } from '../utils/pickChangedValues.ts';

/**
 * Returns a function that picks the fields to send from a submitted form. Unedited
 * fields are left out, because `initialValues` may come from a stale cache entry.
 */
export function useEditedValues<Values extends Record<string, unknown>>(
  initialValues: Values,
): (values: Values) => Partial<Values> {
  const uneditedValues = useRef<Record<string, unknown>>({ ...initialValues });
  return values => {
    const changes = pickChangedValues(values, uneditedValues.current);
    // A call can fail after it was applied, so a retry must send these fields even if reverted.
    for (const name of Object.keys(changes)) {
      delete uneditedValues.current[name];
    }
    return changes;
  };
}
