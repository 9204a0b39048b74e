/** The JSON text of a `Value`, which is sent without being parsed and serialized again. */
export class SerializedJson<Value> {
  /** Never set: it only makes `Value` part of the type. */
  declare readonly valueType?: Value;

  constructor(readonly text: string) {}
}

/** Serializes `fields`, which must not be empty, with one more field that is already JSON text. */
export function serializeWithField<
  Fields extends object,
  Name extends string,
  Value,
>(
  fields: Fields,
  name: Name,
  value: SerializedJson<Value>,
): SerializedJson<Fields & Record<Name, Value>> {
  const fieldsText = JSON.stringify(fields).slice(1, -1);
  return new SerializedJson(
    `{${fieldsText},${JSON.stringify(name)}:${value.text}}`,
  );
}
