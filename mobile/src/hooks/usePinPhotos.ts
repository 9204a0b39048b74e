import { MAX_PIN_PHOTOS } from '@evenway/core';
import { useCallback, useEffect, useState } from 'react';
import type { PhotoFieldProps } from '../components/pins/PhotoField.tsx';
import { discardPhotos } from '../offline/discardPhotos.ts';
import type { LocalFile } from '../ports/files.ts';
import type { Draft } from '../utils/draft.ts';
import { useDevice } from './useDevice.ts';
import { useOnScreenClosed } from './useOnScreenClosed.ts';
import { usePhotoPicker } from './usePhotoPicker.ts';

interface PinPhotos {
  field: PhotoFieldProps;
  hasChanges: boolean;
  addedFiles: LocalFile[];
  removedUris: string[];
  /** Call before passing `addedFiles` to the outbox. Otherwise they are deleted when the screen closes. */
  retainFiles(): void;
  /** Undoes `retainFiles` after a failed save. */
  releaseFiles(): void;
}

/** The photo state of a pin form. `existingUris` are the photos that the pin already has. */
export function usePinPhotos(
  { restored, update: updateDraft }: Draft,
  existingUris: string[] = [],
): PinPhotos {
  const { photos } = useDevice();
  const [addedFiles, setAddedFiles] = useState(restored?.photos ?? []);
  const [removedUris, setRemovedUris] = useState<string[]>([]);
  const [temporaryFiles] = useState(() => new Set(addedFiles));
  const uris = [
    ...existingUris.filter(uri => !removedUris.includes(uri)),
    ...addedFiles.map(({ uri }) => uri),
  ];
  const picker = usePhotoPicker(MAX_PIN_PHOTOS - uris.length, files => {
    files.forEach(file => temporaryFiles.add(file));
    setAddedFiles(previousFiles => [...previousFiles, ...files]);
  });

  useEffect(
    () => updateDraft({ photos: addedFiles }),
    [updateDraft, addedFiles],
  );

  const discardTemporaryFiles = useCallback(() => {
    void discardPhotos(photos, temporaryFiles);
  }, [photos, temporaryFiles]);
  useOnScreenClosed(discardTemporaryFiles);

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
