import type { LatLng } from '@evenway/core';
import escapeMarkup from 'escape-html';

export interface GpxExport {
  name: string;
  description?: string;
  startedAt?: string;
  segments: readonly (readonly LatLng[])[];
}

// XML 1.0 forbids most of these, even as character references.
const INVALID_XML_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

function formatElement(tag: string, text?: string): string {
  return text
    ? `<${tag}>${escapeMarkup(text.replace(INVALID_XML_CHARACTERS, ' '))}</${tag}>`
    : '';
}

// `String` uses exponent notation below 1e-6, which xsd:decimal forbids.
function formatDegrees(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? degrees.toFixed(12) : String(degrees);
}

function formatSegment(points: readonly LatLng[]): string {
  const trackPoints = points.map(
    ({ lat, lng }) =>
      `      <trkpt lat="${formatDegrees(lat)}" lon="${formatDegrees(lng)}"/>\n`,
  );
  return `    <trkseg>\n${trackPoints.join('')}    </trkseg>\n`;
}

/** Serialises one track as a GPX 1.1 document. */
export function writeGpx({
  name,
  description,
  startedAt,
  segments,
}: GpxExport): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Evenway" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>${formatElement('name', name)}${formatElement('time', startedAt)}</metadata>
  <trk>
    ${formatElement('name', name)}${formatElement('desc', description)}
${segments.map(formatSegment).join('')}  </trk>
</gpx>
`;
}
