import { MAX_PIN_PHOTOS } from '@evenway/core';
import { useEffect, useRef, useState } from 'react';
import type { PhotoFieldProps } from '../components/pins/PhotoField.tsx';
import type { LocalFile } from '../ports/files.ts';
import { useDevice } from './useDevice.ts';
import { usePhotoPicker } from './usePhotoPicker.ts';

interface PinPhotos {
  field: PhotoFieldProps;
  hasChanges: boolean;
  addedFiles: LocalFile[];
  removedUris: string[];
  /** Call before passing `addedFiles` to the outbox. Otherwise they are deleted on unmount. */
  retainFiles(): void;
  /** Undoes `retainFiles` after a failed save. */
  releaseFiles(): void;
}

/** The photo state of a pin form. `existingUris` are the photos that the pin already has. */
export function usePinPhotos(existingUris: string[] = []): PinPhotos {
  const { photos } = useDevice();
  const [addedFiles, setAddedFiles] = useState<LocalFile[]>([]);
  const [removedUris, setRemovedUris] = useState<string[]>([]);
  const temporaryFiles = useRef(new Set<LocalFile>()).current;
  const uris = [
    ...existingUris.filter(uri => !removedUris.includes(uri)),
    ...addedFiles.map(({ uri }) => uri),
  ];
  const picker = usePhotoPicker(MAX_PIN_PHOTOS - uris.length, files => {
    files.forEach(file => temporaryFiles.add(file));
    setAddedFiles(previousFiles => [...previousFiles, ...files]);
  });

  useEffect(() => {
    function discardTemporaryFiles(): void {
      void Promise.allSettled(
        Array.from(temporaryFiles, file => photos.discard(file)),
      );
    }
    return discardTemporaryFiles;
  }, [photos, temporaryFiles]);

  function removePhoto(uri: string): void {
    if (existingUris.includes(uri)) {
      setRemovedUris([...removedUris, uri]);
    } else {
      setAddedFiles(addedFiles.filter(file => file.uri !== uri));
    }
  }

  return {
    field: { uris, picker, onRemove: removePhoto },
    hasChanges: addedFiles.length + removedUris.length > 0,
    addedFiles,
    removedUris,
    retainFiles: () => addedFiles.forEach(file => temporaryFiles.delete(file)),
    releaseFiles: () => addedFiles.forEach(file => temporaryFiles.add(file)),
  };
}
