/** Returns the fields of `values` that differ from those of `initialValues`. */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: Record<string, unknown> = {},
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  ) as Partial<Values>;
}
