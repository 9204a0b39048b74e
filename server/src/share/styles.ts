import { palettes, type Palette } from '@evenway/core';

export const HEADING_FONT_FILE = 'comfortaa-bold.ttf';

function toCssVariables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');
}

export const shareStyles = `
:root { color-scheme: light dark; ${toCssVariables(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${toCssVariables(palettes.dark)} } }
@font-face { font-family: Comfortaa; font-weight: 700; font-display: swap; src: url(${HEADING_FONT_FILE}); }

* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  display: flex; flex-direction: column; gap: 16px;
  max-width: 30rem; min-height: 100dvh; margin: auto; padding: 20px 16px 0;
  background: var(--page); color: var(--ink);
  font: 1rem/1.5 system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 10px; font: 700 1.375rem Comfortaa, system-ui, sans-serif; }
header svg { flex: none; width: 40px; height: 40px; }
main { display: flex; flex: 1; flex-direction: column; gap: 16px; }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { font: 700 1.125rem/1.4 Comfortaa, system-ui, sans-serif; }
ul { list-style: none; }
.icon { flex: none; width: 1.25em; height: 1.25em; fill: currentColor; }
.soft { color: var(--inkSoft); }
.description { white-space: pre-line; }

figure svg { display: block; width: 100%; border: 1px solid var(--divider); border-radius: 16px; background: var(--mapLand); }
figcaption { margin-top: 4px; color: var(--inkSoft); font-size: 0.75rem; text-align: end; }
figure path { fill: none; stroke-linecap: round; stroke-linejoin: round; vector-effect: non-scaling-stroke; }
figure .parks { fill: var(--mapPark); }
figure .water { fill: var(--mapWater); }
.streams { stroke: var(--mapWater); stroke-width: 3; }
.streets { stroke: var(--mapRoad); stroke-width: 2; }
.mainRoads { stroke: var(--mapRoad); stroke-width: 5; }
.casing { stroke: var(--lineCasing); stroke-width: 10; }
.line { stroke: currentColor; stroke-width: 5; }
.gaps { stroke: currentColor; stroke-width: 3; stroke-dasharray: 1 7; }
.public { color: var(--lineCity); }
.user { color: var(--lineCommunity); }
.source { font-size: 0.875rem; font-weight: 700; }

.facts, .tags { display: flex; flex-wrap: wrap; gap: 8px; }
.facts { column-gap: 20px; margin-top: 8px; font-weight: 600; }
.facts li, .chip, dt { display: flex; align-items: center; gap: 6px; }
.facts .icon, dt .icon { color: var(--brandDeep); }
.chip { padding: 6px 12px; border-radius: 18px; background: var(--brandWash); font-size: 0.875rem; font-weight: 600; }
.suits { background: var(--goodWash); color: var(--good); }
.caution { background: var(--cautionWash); color: var(--caution); }
.blocked { background: var(--alertWash); color: var(--alert); }
.unknown { background: none; box-shadow: inset 0 0 0 1px var(--outline); color: var(--inkSoft); }

section { padding: 16px 20px; border-radius: 12px; background: var(--surface); }
dl div {
  display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 12px;
  padding: 8px 0; border-bottom: 1px solid var(--divider);
}
dl { margin: 4px 0 12px; }

.notice { display: grid; flex: 1; place-content: center; justify-items: center; gap: 16px; padding: 24px 8px; text-align: center; }
.notice .icon { width: 96px; height: 96px; padding: 24px; border-radius: 50%; background: var(--brandWash); color: var(--brandDeep); overflow: visible; }

footer { position: sticky; bottom: 0; padding: 12px 0 max(16px, env(safe-area-inset-bottom)); background: var(--page); }
footer a {
  display: block; padding: 15px 24px; border: 1px solid var(--brandDeep); border-radius: 30px;
  background: var(--brand); color: var(--onBrand);
  font: 700 1rem/1.5 Comfortaa, system-ui, sans-serif; text-align: center; text-decoration: none;
}
footer a:hover, footer a:active { background: var(--brandPressed); }
footer a:focus-visible { outline: 3px solid var(--brandDeep); outline-offset: 2px; }
:lang(ko) :is(h2, footer a) { font-family: system-ui, sans-serif; }
`;
