import type { Fit, FitReason } from '../contract/fit.ts';
import type { Pin } from '../contract/pins.ts';
import {
  VERDICTS,
  type CityGrade,
  type MobilityProfile,
  type PinCategory,
  type Slope,
  type TrailOrigin,
  type Verdict,
} from '../contract/vocabulary.ts';
import {
  MIN_COMPLETIONS,
  PIN_BLOCKS_WITHIN_M,
  PIN_ON_TRAIL_M,
} from './limits.ts';

/** What is known of a trail. It is all counts, so that a list can afford it. */
export interface TrailEvidence {
  origin: TrailOrigin;
  cityGrade: CityGrade | null;
  slope: Slope | null;
  taggedStepFree: boolean;
  gapCount: number;
  openPinCount: number;
  /** The open pins that lie within their `blockingReachM` of the line. */
  blockingPinCount: number;
  /** Flights of mapped steps that the line runs along. */
  stepsCount: number;
  cityWarningCount: number;
  /** People with the viewer's profile whose walks covered the line. */
  completionCount: number;
}

/** What the reasons need beyond the counts: each pin, and each source's date. */
export interface EvidenceSources {
  pins: { pin: Pin; blocking: boolean }[];
  surveyedAt: string | null;
  warningsSurveyedAt: string | null;
  mappedAt: string | null;
  madeAt: string;
  lastCompletedAt: string | null;
}

type Finding = Pick<FitReason, 'kind' | 'effect' | 'count'>;
type PinReach = Pick<Pin, 'category' | 'accuracyM'>;

export function stopsWheels(category: PinCategory): boolean {
  return category === 'step' || category === 'noRamp';
}

/** How far the obstacle may lie from its pin. */
export function getPinErrorM({ accuracyM }: PinReach): number {
  return Math.max(PIN_BLOCKS_WITHIN_M, accuracyM ?? 0);
}

/** How near a line this pin must be to stop wheels on it; null if it never does. */
export function blockingReachM(pin: PinReach): number | null {
  return stopsWheels(pin.category) ? getPinErrorM(pin) : null;
}

/** How near a line this pin must be to be on it. A pin that blocks is always on it. */
export function trailReachM(pin: PinReach): number {
  return Math.max(PIN_ON_TRAIL_M, blockingReachM(pin) ?? 0);
}

function effectOfSteps(profile: MobilityProfile): Verdict {
  return profile === 'wheelchair' || profile === 'pram' ? 'blocked' : 'caution';
}

function findSupport(evidence: TrailEvidence): Finding[] {
  const { origin, cityGrade, taggedStepFree, completionCount } = evidence;
  const found: Finding[] = [];
  if (cityGrade === 'good') {
    found.push({ kind: 'cityGood', effect: 'suits' });
  }
  if (cityGrade === 'fair') {
    found.push({ kind: 'cityFair', effect: 'caution' });
  }
  if (taggedStepFree && origin === 'recorded') {
    found.push({ kind: 'makerStepFree', effect: 'suits' });
  }
  if (completionCount >= MIN_COMPLETIONS) {
    found.push({ kind: 'completed', effect: 'suits', count: completionCount });
  }
  if (found.length === 0) {
    const claimedOnly = taggedStepFree && origin === 'imported';
    found.push({
      kind: claimedOnly ? 'importedStepFree' : 'noEvidence',
      effect: 'unknown',
    });
  }
  return found;
}

function findHazards(
  profile: MobilityProfile,
  evidence: TrailEvidence,
): Finding[] {
  const { openPinCount, stepsCount, cityWarningCount, gapCount, slope } =
    evidence;
  const found: Finding[] = [];
  if (openPinCount > 0) {
    const effect =
      evidence.blockingPinCount > 0 ? effectOfSteps(profile) : 'caution';
    found.push({ kind: 'pin', effect });
  }
  if (stepsCount > 0) {
    // Where the city found the way good, a ramp probably runs beside the steps.
    const effect =
      evidence.cityGrade === 'good' ? 'caution' : effectOfSteps(profile);
    found.push({ kind: 'mappedSteps', effect, count: stepsCount });
  }
  if (cityWarningCount > 0) {
    found.push({
      kind: 'cityWarning',
      effect: 'caution',
      count: cityWarningCount,
    });
  }
  if (slope === 'steep' || slope === 'verySteep') {
    found.push({ kind: 'steepSlope', effect: 'caution' });
  }
  if (gapCount > 0) {
    found.push({ kind: 'uncheckedGap', effect: 'caution', count: gapCount });
  }
  return found;
}

/** Sorts the most severe effect first. */
export function compareSeverity(first: Finding, second: Finding): number {
  return VERDICTS.indexOf(first.effect) - VERDICTS.indexOf(second.effect);
}

function findAll(profile: MobilityProfile, evidence: TrailEvidence): Finding[] {
  return [...findHazards(profile, evidence), ...findSupport(evidence)].sort(
    compareSeverity,
  );
}

export function verdictFor(
  profile: MobilityProfile,
  evidence: TrailEvidence,
): Verdict {
  return findAll(profile, evidence)[0].effect;
}

/** The verdict as a card shows it, with the main reason for a warning. */
export function summarizeFit(
  profile: MobilityProfile,
  evidence: TrailEvidence,
): { verdict: Verdict; reason?: FitReason['kind'] } {
  const [{ effect: verdict, kind }] = findAll(profile, evidence);
  return verdict === 'caution' || verdict === 'blocked'
    ? { verdict, reason: kind }
    : { verdict };
}

function provenanceOf(
  kind: Exclude<FitReason['kind'], 'pin'>,
  sources: EvidenceSources,
): Pick<FitReason, 'source' | 'at'> {
  switch (kind) {
    case 'cityGood':
    case 'cityFair':
    case 'steepSlope':
      return { source: 'city', at: sources.surveyedAt };
    case 'cityWarning':
      return { source: 'city', at: sources.warningsSurveyedAt };
    case 'mappedSteps':
      return { source: 'map', at: sources.mappedAt };
    case 'makerStepFree':
    case 'importedStepFree':
    case 'uncheckedGap':
      return { source: 'maker', at: sources.madeAt };
    case 'completed': {
      // The day would help to pick a person out. Mid-month reads the same in every zone.
      const month = sources.lastCompletedAt?.slice(0, 7);
      return {
        source: 'walkers',
        at: month ? `${month}-15T00:00:00.000Z` : null,
      };
    }
    case 'noEvidence':
      return { source: null, at: null };
  }
}

export function createPinReason(
  profile: MobilityProfile,
  pin: Pin,
  isBlocking: boolean,
): FitReason {
  return {
    kind: 'pin',
    effect: isBlocking ? effectOfSteps(profile) : 'caution',
    source: 'pin',
    at: pin.lastConfirmedAt,
    pinId: pin.id,
    category: pin.category,
  };
}

/** The verdict with its reasons, the gravest first. */
export function explainFit(
  profile: MobilityProfile,
  evidence: TrailEvidence,
  sources: EvidenceSources,
): Fit {
  const findings = findAll(profile, evidence);
  const reasons = findings.flatMap((finding): FitReason[] =>
    finding.kind === 'pin'
      ? sources.pins.map(({ pin, blocking }) =>
          createPinReason(profile, pin, blocking),
        )
      : [{ ...finding, ...provenanceOf(finding.kind, sources) }],
  );
  return {
    verdict: findings[0].effect,
    reasons: reasons.sort(compareSeverity),
  };
}
