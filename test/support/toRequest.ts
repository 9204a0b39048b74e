import type { CallSpec } from '@evenway/core';

/** Splits `input` between the path, the query and the body, as `spec` requires. */
export function toRequest(
  spec: CallSpec,
  input: object,
  file?: Uint8Array | string,
) {
  const fields = new Map(
    Object.entries(input).filter(([, value]) => value !== undefined),
  );
  const path = spec.path.replace(/:(\w+)/g, (_, name) => {
    const value = fields.get(name);
    fields.delete(name);
    return encodeURIComponent(String(value).toWellFormed());
  });
  if (spec.method === 'GET' || spec.method === 'DELETE') {
    return { path: `${path}?${new URLSearchParams([...fields])}` };
  }
  if (!spec.fileField) {
    const json = JSON.stringify(Object.fromEntries(fields));
    return { path, body: new Blob([json], { type: 'application/json' }) };
  }
  const body = new FormData();
  fields.forEach((value, name) => body.append(name, value));
  if (file !== undefined) {
    body.append(spec.fileField, new Blob([Buffer.from(file)]), 'upload');
  }
  return { path, body };
}
