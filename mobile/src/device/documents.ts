import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { Documents } from '../ports/files.ts';

/** The picker reports a cancelled dialog as an error. */
function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export const documents: Documents = {
  async pick() {
    // Neither system has a type for GPX, so any file may be chosen.
    const picked = await pick().catch(nullIfCancelled);
    if (!picked) {
      return null;
    }
    const [{ uri, name, type }] = picked;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    return {
      uri: copy.localUri,
      name: name ?? 'import',
      type: type ?? 'application/octet-stream',
    };
  },

  async save({ name, type, text }) {
    // The name may come from someone else's trail, and must not become a path.
    const fileName = name.replace(/[/\\:]/g, '-');
    const path = `${Dirs.CacheDir}/${fileName}`;
    await FileSystem.writeFile(path, text);
    try {
      const saved = await saveDocuments({
        sourceUris: [
          `file://${encodeURI(Dirs.CacheDir)}/${encodeURIComponent(fileName)}`,
        ],
        fileName,
        mimeType: type,
        copy: true,
      }).catch(nullIfCancelled);
      if (saved?.[0].error) {
        throw new Error(saved[0].error);
      }
      return saved !== null;
    } finally {
      await FileSystem.unlink(path);
    }
  },
};
