import { palettes, type Palette } from '@evenway/core';
import { createRoot } from 'react-dom/client';
import { Preview } from './Preview.tsx';

for (const name of Object.keys(palettes.light) as (keyof Palette)[]) {
  document.documentElement.style.setProperty(
    `--${name}`,
    `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`,
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
