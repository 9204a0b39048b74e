import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@evenway/core';
import sharp from 'sharp';
import {
  allocatePosition,
  createImage,
  createPin,
  formatRefusal,
  runConcurrently,
  uploadPhoto,
} from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const author = await server.signUp();
const otherUser = await server.signUp();
const position = allocatePosition();

async function uploadAndDownload(file: Buffer) {
  const { url } = await author.call('uploadPhoto', {}, { file });
  return sharp(await (await fetch(url)).arrayBuffer());
}

const getStatus = async (url: string) =>
  (await fetch(url, { method: 'HEAD' })).status;

test('GPS and camera metadata are removed', async () => {
  const file = await createImage()
    .withExif({
      IFD0: { Model: 'Phone' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">37,33.98N</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  const uploaded = await sharp(file).metadata();
  assert.ok(uploaded.exif && uploaded.xmp);
  const stored = await (await uploadAndDownload(file)).metadata();
  assert.deepEqual([stored.exif, stored.xmp], [undefined, undefined]);
});

test('the EXIF orientation is applied to the pixels', async () => {
  // Orientation 6 rotates clockwise, so the white left edge becomes the top.
  const file = await createImage(40, 30)
    .extend({ left: 20, background: 'white' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const stored = await uploadAndDownload(file);
  const { data, info } = await stored
    .extractChannel('red')
    .raw()
    .toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height], [30, 60]);
  assert.ok(data[info.width - 1] > 200 && data.at(-1)! < 50);
});

for (const format of ['jpeg', 'png', 'webp'] as const) {
  test(`a large ${format} is stored as a JPEG of 1600 px`, async () => {
    const file = await createImage(2000, 1000).toFormat(format).toBuffer();
    const stored = await (await uploadAndDownload(file)).metadata();
    assert.deepEqual(
      [stored.format, stored.width, stored.height],
      ['jpeg', 1600, 800],
    );
  });
}

const jpeg = await createImage(800, 600).jpeg().toBuffer();

/** Overwrites the dimensions in the start-of-frame header of a copy of `jpeg`. */
function buildJpegWithDeclaredSize(sidePx: number) {
  const file = Buffer.from(jpeg);
  const frameOffset = file.indexOf(Buffer.from([0xff, 0xc0]));
  file.writeUInt16BE(sidePx, frameOffset + 5);
  file.writeUInt16BE(sidePx, frameOffset + 7);
  return file;
}

for (const [description, file, expected] of [
  ['a missing file', undefined, '400 fileNeeded'],
  ['an empty file', '', '415 notAPhoto'],
  ['a text file', 'Shopping list', '415 notAPhoto'],
  [
    'an SVG',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    '415 notAPhoto',
  ],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2), '415 notAPhoto'],
  ['a HEIC file', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', '415 heicPhoto'],
  ['a file over 12 MB', Buffer.alloc(MAX_PHOTO_BYTES + 1), '413 tooLarge'],
  ['a file of 30 MB', Buffer.alloc(30_000_000), '413 tooLarge'],
  [
    'an image over 64 megapixels',
    buildJpegWithDeclaredSize(8001),
    '413 tooManyPixels',
  ],
] as const) {
  test(`${description} gets ${expected}`, async () => {
    const refusal = await author.refusal('uploadPhoto', {}, { file });
    assert.equal(formatRefusal(refusal), expected);
  });
}

test('attaching a photo twice adds it once', async () => {
  const { id: pinId } = await createPin(author, position);
  const url = await uploadPhoto(author);
  await runConcurrently(2, () => author.call('attachPinPhoto', { pinId, url }));
  const { pin } = await otherUser.call('pin', { pinId });
  assert.deepEqual(pin.photoUrls, [url]);
});

test('a fourth photo is rejected and the pin keeps its three', async () => {
  const photoUrls = await runConcurrently(3, () => uploadPhoto(author));
  const { id: pinId } = await createPin(author, position, { photoUrls });
  const { message } = await author.refusal('attachPinPhoto', {
    pinId,
    url: await uploadPhoto(author),
  });
  assert.match(message, /up to 3 photos/);
  assert.deepEqual(
    (await author.call('pin', { pinId })).pin.photoUrls,
    photoUrls,
  );
});

test("only the caller's unused uploads can be attached", async () => {
  const usedUrl = await uploadPhoto(author);
  await createPin(author, position, { photoUrls: [usedUrl] });
  const { id: pinId } = await createPin(author, position);
  for (const url of [
    usedUrl,
    await uploadPhoto(otherUser),
    `${server.url}/health`,
  ]) {
    const refusal = await author.refusal('attachPinPhoto', { pinId, url });
    assert.equal(formatRefusal(refusal), '400 photoUnknown');
  }
});

test('removing a photo from a pin deletes its file', async () => {
  const [keptUrl, removedUrl] = await runConcurrently(2, () =>
    uploadPhoto(author),
  );
  const { id: pinId } = await createPin(author, position, {
    photoUrls: [keptUrl, removedUrl],
  });
  await author.call('updatePin', { pinId, photoUrls: [keptUrl] });
  assert.equal(await getStatus(keptUrl), 200);
  assert.equal(await getStatus(removedUrl), 404);
});

test('deleting a pin deletes its photo files', async () => {
  const url = await uploadPhoto(author);
  const { id: pinId } = await createPin(author, position, { photoUrls: [url] });
  await author.call('deletePin', { pinId });
  assert.equal(await getStatus(url), 404);
});
