import { logo, palettes, type Palette } from '@evenway/core';
import { drawLogoPng, type Artwork } from './picture.ts';

const LEGACY_ICON_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const HEADER = '<!-- Written by `npm run brand`. -->';

/** `margin` is added around the logo's square; a negative one crops it. */
function vectorDrawable(sizeDp: number, margin: number, ink?: string): string {
  const viewport = logo.side + 2 * margin;
  const paths = logo.strokes.map(
    ({ path, width, color }) => `
        <path
            android:pathData="${path}"
            android:strokeColor="${ink ?? color}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${width}" />`,
  );
  return `${HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">${paths.join('')}
    </group>
</vector>
`;
}

function colorResources({ brand, brandDeep, page }: Palette): string {
  return `${HEADER}
<resources>
    <color name="brand">${brand}</color>
    <color name="brand_deep">${brandDeep}</color>
    <color name="page">${page}</color>
</resources>
`;
}

export async function drawAndroidArtwork(): Promise<Artwork> {
  const artwork: Artwork = {
    // A launcher shows the middle 72 dp of an adaptive icon's 108.
    'drawable/ic_launcher_foreground.xml': vectorDrawable(108, logo.side / 4),
    'drawable/ic_notification.xml': vectorDrawable(24, -18, '#FFFFFF'),
    'values/colors.xml': colorResources(palettes.light),
    'values-night/colors.xml': colorResources(palettes.dark),
  };
  for (const [density, pixels] of Object.entries(LEGACY_ICON_PIXELS)) {
    artwork[`mipmap-${density}/ic_launcher.png`] = await drawLogoPng(pixels);
  }
  return artwork;
}
