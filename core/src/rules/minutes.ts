import type { MobilityProfile } from '../contract/vocabulary.ts';

const METRES_PER_MINUTE: Record<MobilityProfile, number> = {
  wheelchair: 40,
  walker: 40,
  pram: 60,
  general: 60,
};

export function estimateMinutes(
  lengthM: number,
  profile: MobilityProfile,
): number {
  return Math.ceil(lengthM / METRES_PER_MINUTE[profile]);
}
