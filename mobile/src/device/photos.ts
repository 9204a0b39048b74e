import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { LocalFile, PhotoPick, Photos } from '../ports/files.ts';
import { system } from './system.ts';

const PHOTO_DIR = `${Dirs.DocumentDir}/photos`;

// Resizing also makes iOS turn HEIC, which the server cannot read, into JPEG.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

/** The picker's file is in a cache that the system may empty before the upload. */
async function keepCopy(
  pickedUri: string,
  type = 'image/jpeg',
): Promise<LocalFile> {
  const name = `${system.newUuid()}.${type.split('/')[1]}`;
  await FileSystem.cp(pickedUri, `${PHOTO_DIR}/${name}`);
  // An iOS app's folder moves when the app is updated. Images and uploads both expand `~`.
  const folder =
    Platform.OS === 'ios' ? '~/Documents/photos' : `file://${PHOTO_DIR}`;
  return { uri: `${folder}/${name}`, name, type };
}

async function pickAndKeep(
  source: 'camera' | 'library',
  limit: number,
): Promise<PhotoPick> {
  const {
    didCancel,
    errorCode,
    assets = [],
  } = source === 'camera'
    ? await launchCamera(PICKER_OPTIONS)
    : await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: limit });
  if (didCancel) {
    return { kind: 'cancelled' };
  }
  if (errorCode) {
    return { kind: errorCode === 'permission' ? 'denied' : 'failed' };
  }

  if (!(await FileSystem.exists(PHOTO_DIR))) {
    await FileSystem.mkdir(PHOTO_DIR);
  }
  // Older Android pickers ignore the limit.
  const copies = assets
    .slice(0, limit)
    .flatMap(({ uri, type }) => (uri ? [keepCopy(uri, type)] : []));
  return copies.length > 0
    ? { kind: 'picked', photos: await Promise.all(copies) }
    : { kind: 'failed' };
}

export const photos: Photos = {
  pick: (source, limit) =>
    pickAndKeep(source, limit).catch(() => ({ kind: 'failed' })),

  async discard({ name }) {
    const path = `${PHOTO_DIR}/${name}`;
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },
};
