import type {
  Documents,
  LocalFile,
  Photos,
} from '../../../mobile/src/ports/files.ts';

function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>,
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true }, options);
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}

/** A data: URI carries the bytes itself, so it outlives the page as a blob: URI would not. */
function toLocalFile(file: File): Promise<LocalFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({ uri: String(reader.result), name: file.name, type: file.type });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export async function toFormPart({
  uri,
  name,
  type,
}: LocalFile): Promise<File> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}

export const photos: Photos = {
  async pick(source, limit) {
    const files = await chooseFiles({
      accept: 'image/*',
      ...(source === 'camera'
        ? { capture: 'environment' }
        : { multiple: limit > 1 }),
    });
    if (files.length === 0) {
      return { kind: 'cancelled' };
    }
    return Promise.all(files.slice(0, limit).map(toLocalFile)).then(
      picked => ({ kind: 'picked', photos: picked }),
      () => ({ kind: 'failed' }),
    );
  },
  // Nothing is kept apart from the URI.
  discard: async () => {},
};

export const documents: Documents = {
  async pick() {
    const [file] = await chooseFiles({});
    return file ? toLocalFile(file) : null;
  },
  async save({ name, type, text }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type }));
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
