import {
  estimateMinutes,
  verdictFor,
  type Language,
  type MapThumbnail,
  type TrailSummary,
  type Verdict,
} from '@evenway/core';
import {
  mdiAlert,
  mdiBabyCarriage,
  mdiCheckCircle,
  mdiClockOutline,
  mdiCloseOctagon,
  mdiHelpCircleOutline,
  mdiHumanCane,
  mdiMapMarkerDistance,
  mdiMapSearchOutline,
  mdiStar,
  mdiWheelchairAccessibility,
} from '@mdi/js';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import type { PublicTrail } from '../db/publicTrails.ts';
import { renderIcon, logoSvg, renderMap } from './svg.ts';
import { shareStyles } from './styles.ts';
import { getTranslator } from './translations.ts';

interface Page {
  /** `title` and `summary` are unescaped text. */
  title: string;
  summary: string;
  mainHtml: string;
  trailId?: string;
  url?: string;
}

const PROFILE_ICONS = [
  ['wheelchair', mdiWheelchairAccessibility],
  ['walker', mdiHumanCane],
  ['pram', mdiBabyCarriage],
] as const;

const VERDICT_ICONS: Record<Verdict, string> = {
  suits: mdiCheckCircle,
  caution: mdiAlert,
  blocked: mdiCloseOctagon,
  unknown: mdiHelpCircleOutline,
};

function renderPage(
  language: Language,
  { title, summary, mainHtml, trailId, url }: Page,
): string {
  const appLink = `evenway://trails/${trailId ?? ''}`;
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${escapeHtml(title)} · Evenway</title>
  <meta property="og:site_name" content="Evenway">
  <meta property="og:type" content="website">
  <meta property="og:title" content="${escapeHtml(title)}">
  <meta property="og:description" content="${escapeHtml(summary)}">
  ${url ? `<meta property="og:url" content="${escapeHtml(url)}">` : ''}
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(logoSvg)}">
  <style>${shareStyles}</style>
</head>
<body>
  <header>${logoSvg}Evenway</header>
  <main>${mainHtml}</main>
  <footer><a href="${escapeHtml(appLink)}">${getTranslator(language)('open')}</a></footer>
</body>
</html>`;
}

function listFacts(
  t: TFunction,
  { lengthM, ratingAvg, ratingCount }: TrailSummary,
): { icon: string; text: string }[] {
  const length =
    lengthM < 1000
      ? t('metres', { value: lengthM })
      : t('kilometres', { value: (lengthM / 1000).toFixed(1) });
  const minutes = t('minutes', {
    fast: estimateMinutes(lengthM, 'general'),
    slow: estimateMinutes(lengthM, 'wheelchair'),
  });
  const rating = t('rating', {
    average: ratingAvg.toFixed(1),
    count: ratingCount,
  });
  return [
    { icon: mdiMapMarkerDistance, text: length },
    { icon: mdiClockOutline, text: minutes },
    ...(ratingCount > 0 ? [{ icon: mdiStar, text: rating }] : []),
  ];
}

/** Warnings, then tags. Omits `stepFree` when a pin or the map contradicts it. */
function renderChips(
  t: TFunction,
  { tags, source, evidence, hasKnownSteps }: PublicTrail,
): string {
  const { openPinCount, stepsCount } = evidence;
  const warnings = [
    openPinCount > 0 && t('pins', { count: openPinCount }),
    stepsCount > 0 && t('mappedSteps'),
  ].filter(Boolean);
  const shownTags = tags.filter(tag => tag !== 'stepFree' || !hasKnownSteps);
  const chips = [
    ...warnings.map(
      text => `<li class="chip caution">${renderIcon(mdiAlert)}${text}</li>`,
    ),
    ...shownTags.map(
      tag => `<li class="chip">${t(`tag.${tag}`, { context: source })}</li>`,
    ),
  ];
  return chips.length > 0 ? `<ul class="tags">${chips.join('')}</ul>` : '';
}

/** One verdict per profile: the viewer is anonymous. */
function renderVerdicts(t: TFunction, trail: PublicTrail): string {
  const rows = PROFILE_ICONS.map(([profile, icon]) => {
    const verdict = verdictFor(profile, trail.evidence);
    return `<div>
      <dt>${renderIcon(icon)}${t(`profile.${profile}`)}</dt>
      <dd class="chip ${verdict}">${renderIcon(VERDICT_ICONS[verdict])}${t(`verdict.${verdict}`)}</dd>
    </div>`;
  });
  return `<section>
    <h2>${t('fitTitle')}</h2>
    <dl>${rows.join('')}</dl>
    <p class="soft">${t('fitHint')}</p>
  </section>`;
}

export function renderTrailPage(
  language: Language,
  trail: PublicTrail,
  {
    map,
    mapCredit,
    trailCredit,
    url,
  }: {
    map: MapThumbnail;
    mapCredit?: string;
    trailCredit: string;
    url: string;
  },
): string {
  const t = getTranslator(language);
  const { id, name, source, description } = trail;
  const facts = listFacts(t, trail);
  const credits = [mapCredit, source === 'public' && trailCredit]
    .filter(Boolean)
    .join(' · ');
  return renderPage(language, {
    title: name,
    summary: [t(`source.${source}`), ...facts.map(fact => fact.text)].join(
      ' · ',
    ),
    trailId: id,
    url,
    mainHtml: `
      <figure class="${source}">
        ${renderMap(map, t('mapOfTrail'))}
        ${credits ? `<figcaption>${escapeHtml(credits)}</figcaption>` : ''}
      </figure>
      <div>
        <p class="source ${source}">${t(`source.${source}`)}</p>
        <h1 dir="auto">${escapeHtml(name)}</h1>
        <ul class="facts">${facts.map(({ icon, text }) => `<li>${renderIcon(icon)}${text}</li>`).join('')}</ul>
      </div>
      ${renderChips(t, trail)}
      ${renderVerdicts(t, trail)}
      ${description && `<p class="description" dir="auto">${escapeHtml(description)}</p>`}`,
  });
}

/** Identical for private, friends-only, deleted and nonexistent trails. */
export function renderNotFoundPage(
  language: Language,
  trailId?: string,
): string {
  const t = getTranslator(language);
  return renderPage(language, {
    title: t('notFoundTitle'),
    summary: t('notFoundText'),
    trailId,
    mainHtml: `<div class="notice">
      ${renderIcon(mdiMapSearchOutline)}
      <h1>${t('notFoundTitle')}</h1>
      <p class="soft">${t('notFoundText')}</p>
    </div>`,
  });
}
