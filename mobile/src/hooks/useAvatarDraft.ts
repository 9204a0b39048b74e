import { useEffect, useState } from 'react';
import type { PhotoPicker } from '../components/common/PhotoSourceButtons.tsx';
import type { CallFailure, CallResult } from '../ports/backend.ts';
import type { LocalFile } from '../ports/files.ts';
import { useDevice } from './useDevice.ts';
import { usePhotoPicker } from './usePhotoPicker.ts';
import { useWrite } from './useWrite.ts';

interface AvatarDraft {
  previewUrl: string | null;
  isDirty: boolean;
  picker: PhotoPicker;
  failure: CallFailure | undefined;
  removePhoto(): void;
  /** Uploads a newly picked photo, and resolves with the `avatarUrl` to store. */
  uploadPhoto(): Promise<CallResult<{ url: string | null }>>;
}

/** The profile photo as edited, before it is saved. */
export function useAvatarDraft(storedUrl: string | null): AvatarDraft {
  const { photos, system } = useDevice();
  const upload = useWrite('uploadPhoto');
  // The id makes a repeated upload of the same file idempotent.
  const [picked, setPicked] = useState<{ id: string; file: LocalFile }>();
  const [removed, setRemoved] = useState(false);
  const picker = usePhotoPicker(1, ([file]) => {
    upload.reset();
    setPicked({ id: system.newUuid(), file });
  });

  useEffect(() => {
    return () => {
      if (picked) {
        void photos.discard(picked.file);
      }
    };
  }, [photos, picked]);

  const previewUrl = picked?.file.uri ?? (removed ? null : storedUrl);
  return {
    previewUrl,
    isDirty: previewUrl !== storedUrl,
    picker,
    failure: upload.failure,
    removePhoto() {
      upload.reset();
      setPicked(undefined);
      setRemoved(true);
    },
    async uploadPhoto() {
      return picked
        ? upload.send({ id: picked.id }, picked.file)
        : { ok: true, reply: { url: previewUrl } };
    },
  };
}
