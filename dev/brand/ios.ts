import { palettes } from '@evenway/core';
import { drawLogoPng, type Artwork } from './picture.ts';

const LAUNCH_LOGO_POINTS = 120;
const inDarkMode = {
  appearances: [{ appearance: 'luminosity', value: 'dark' }],
};

function catalogEntry(contents: object): string {
  const info = { author: 'xcode', version: 1 };
  return `${JSON.stringify({ ...contents, info }, null, 2)}\n`;
}

function catalogColor(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: { red, green, blue, alpha: '1.000' },
    },
  };
}

export async function drawIosArtwork(): Promise<Artwork> {
  const { light, dark } = palettes;
  const icon = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  return {
    'AppIcon.appiconset/light.png': await drawLogoPng(1024, {
      cornerRadius: 0,
    }),
    'AppIcon.appiconset/dark.png': await drawLogoPng(1024, {
      cornerRadius: 0,
      ground: dark.page,
      ink: dark.brand,
    }),
    'AppIcon.appiconset/Contents.json': catalogEntry({
      images: [
        { ...icon, filename: 'light.png' },
        { ...icon, ...inDarkMode, filename: 'dark.png' },
      ],
    }),
    'LaunchLogo.imageset/2x.png': await drawLogoPng(LAUNCH_LOGO_POINTS * 2),
    'LaunchLogo.imageset/3x.png': await drawLogoPng(LAUNCH_LOGO_POINTS * 3),
    'LaunchLogo.imageset/Contents.json': catalogEntry({
      images: ['2x', '3x'].map(scale => ({
        idiom: 'universal',
        scale,
        filename: `${scale}.png`,
      })),
    }),
    'Page.colorset/Contents.json': catalogEntry({
      colors: [
        catalogColor(light.page),
        { ...catalogColor(dark.page), ...inDarkMode },
      ],
    }),
  };
}
