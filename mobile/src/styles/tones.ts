import type { Palette } from '@evenway/core';

export type Colour = keyof Palette;
export type Tone = 'neutral' | 'brand' | 'good' | 'caution' | 'alert';

/** Words on a wash stay in ink; the accent is for the icon and the edge. */
export const TONES: Record<Tone, { accent: Colour; wash: Colour }> = {
  neutral: { accent: 'inkSoft', wash: 'surface' },
  brand: { accent: 'brandDeep', wash: 'brandWash' },
  good: { accent: 'good', wash: 'goodWash' },
  caution: { accent: 'caution', wash: 'cautionWash' },
  alert: { accent: 'alert', wash: 'alertWash' },
};
