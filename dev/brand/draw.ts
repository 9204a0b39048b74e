import { mkdir, writeFile } from 'node:fs/promises';
import { drawAndroidArtwork } from './android.ts';
import { drawIosArtwork } from './ios.ts';
import type { Artwork } from './picture.ts';

async function save(folder: string, artwork: Artwork): Promise<void> {
  for (const [path, contents] of Object.entries(artwork)) {
    const file = new URL(`../../${folder}/${path}`, import.meta.url);
    await mkdir(new URL('.', file), { recursive: true });
    await writeFile(file, contents);
  }
  console.log(`Wrote ${Object.keys(artwork).length} files to ${folder}`);
}

await save('mobile/android/app/src/main/res', await drawAndroidArtwork());
await save('mobile/ios/Evenway/Images.xcassets', await drawIosArtwork());
