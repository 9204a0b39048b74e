import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { documents } from '../../mobile/src/device/documents.ts';
import { photos } from '../../mobile/src/device/photos.ts';
import { startPhone } from './phone.ts';

const { ImagePicker, RNDocumentPicker } = NativeModules;
const disk = FileSystem.filesystem;
const CANCELLED = { code: 'OPERATION_CANCELED' };

function pickerAnswers(response) {
  response.assets?.forEach(({ uri }) => disk.set(uri, `bytes of ${uri}`));
  for (const launch of Object.values(ImagePicker)) {
    launch.mockImplementation((_options, answer) => answer(response));
  }
}
const assets = (...names) => ({
  assets: names.map(name => ({
    uri: `file:///cache/${name}`,
    type: 'image/jpeg',
  })),
});

beforeEach(() => {
  startPhone('android');
  disk.clear();
  // The library's mock has no folders.
  FileSystem.mkdir = jest.fn();
});

describe('photos', () => {
  test('outlive the picker’s cache until they are discarded', async () => {
    pickerAnswers(assets('a'));
    const [photo] = (await photos.pick('camera', 3)).photos;
    disk.delete('file:///cache/a');
    expect(photo.uri).toContain(Dirs.DocumentDir);
    expect(disk.get(fileURLToPath(photo.uri))).toBe('bytes of file:///cache/a');

    await photos.discard(photo);
    await photos.discard(photo);
    expect(disk.size).toBe(0);
  });

  test('on iOS, have an address that does not name the app’s folder', async () => {
    startPhone('ios');
    pickerAnswers(assets('a'));
    const [photo] = (await photos.pick('library', 1)).photos;
    expect(photo.uri).toBe(`~/Documents/photos/${photo.name}`);
    expect(disk.has(`${Dirs.DocumentDir}/photos/${photo.name}`)).toBe(true);
  });

  test('are re-encoded, and cut to the limit', async () => {
    pickerAnswers(assets('a', 'b', 'c'));
    expect((await photos.pick('library', 2)).photos).toHaveLength(2);
    expect(ImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
      selectionLimit: 2,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'failed'],
    [{ assets: [] }, 'failed'],
  ])('%j is %s', async (response, kind) => {
    pickerAnswers(response);
    expect(await photos.pick('camera', 1)).toEqual({ kind });
  });

  test('fail without throwing on a full disk', async () => {
    pickerAnswers(assets('a'));
    FileSystem.cp.mockRejectedValueOnce(new Error('No space left'));
    expect(await photos.pick('camera', 1)).toEqual({ kind: 'failed' });
  });
});

describe('documents', () => {
  const file = {
    name: '../남산 #1 100%.gpx',
    type: 'application/gpx+xml',
    text: '<gpx/>',
  };

  beforeEach(() => {
    RNDocumentPicker.pick.mockResolvedValue([
      { uri: 'content://drive/7', name: '남산.gpx', type: null },
    ]);
    RNDocumentPicker.writeDocuments.mockResolvedValue([
      { uri: 'content://saved', error: null },
    ]);
  });

  test('a picked file is copied to where an upload can read it', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/import' },
    ]);
    expect(await documents.pick()).toEqual({
      uri: 'file:///cache/import',
      name: '남산.gpx',
      type: 'application/octet-stream',
    });
  });

  test('a copy that fails is an error, though the library resolves', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Not downloaded' },
    ]);
    await expect(documents.pick()).rejects.toThrow('Not downloaded');
  });

  test('cancelling is not an error', async () => {
    RNDocumentPicker.pick.mockRejectedValueOnce(CANCELLED);
    RNDocumentPicker.saveDocument.mockRejectedValueOnce(CANCELLED);
    expect(await documents.pick()).toBeNull();
    expect(await documents.save(file)).toBe(false);
    expect(disk.size).toBe(0);
  });

  test('any name saves, and no copy stays in the cache', async () => {
    let saved;
    RNDocumentPicker.saveDocument.mockImplementationOnce(
      async ({ sourceUris, fileName }) => {
        saved = { fileName, text: disk.get(fileURLToPath(sourceUris[0])) };
      },
    );
    expect(await documents.save(file)).toBe(true);
    expect(saved).toEqual({ fileName: '..-남산 #1 100%.gpx', text: '<gpx/>' });
    expect(disk.size).toBe(0);
  });

  test('a write that fails is an error, though the library resolves', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([
      { error: 'No space left' },
    ]);
    await expect(documents.save(file)).rejects.toThrow('No space left');
  });
});
