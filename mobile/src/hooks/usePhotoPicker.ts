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
  return {
    error,
    openSettings: () => system.openSettings(),
    async pickPhotos(source) {
      setError(undefined);
      const result = await photos.pick(source, maxCount);
      if (result.kind === 'picked') {
        onPicked(result.photos);
      } else if (result.kind !== 'cancelled') {
        setError(result.kind);
      }
    },
  };
}
