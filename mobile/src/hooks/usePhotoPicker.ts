import { useState } from 'react';
import type { PhotoPicker } from '../components/common/PhotoSourceButtons.tsx';
import type { LocalFile } from '../ports/files.ts';
import { useDevice } from './useDevice.ts';

/** `onPicked` takes ownership of the files: the caller uploads or discards each. */
export function usePhotoPicker(
  maxCount: number,
  onPicked: (files: LocalFile[]) => void,
): PhotoPicker {
  const { photos, system } = useDevice();
  const [error, setError] = useState<PhotoPicker['error']>();
  const [pendingSource, setPendingSource] =
    useState<PhotoPicker['pendingSource']>();
  return {
    pendingSource,
    error,
    openSettings: () => system.openSettings(),
    async pickPhotos(source) {
      // A second launch would replace the native picker's only callback.
      if (pendingSource) {
        return;
      }
      setError(undefined);
      setPendingSource(source);
      const result = await photos.pick(source, maxCount);
      setPendingSource(undefined);
      if (result.kind === 'picked') {
        onPicked(result.photos);
      } else if (result.kind !== 'cancelled') {
        setError(result.kind);
      }
    },
  };
}
