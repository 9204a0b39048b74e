import {
  verdictFor,
  type MobilityProfile,
  type TrailSummary,
  type Verdict,
} from '@evenway/core';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';
import {
  parseTrailRow,
  toTrailSummary,
  trailSummaryColumns,
  type TrailSummaryRow,
} from './trailSummaries.ts';

/** The trail fields that need no authentication. They exclude the owner. */
export interface PublicTrail extends TrailSummary {
  description: string;
  getVerdict(profile: MobilityProfile): Verdict;
}

const PUBLIC_TRAIL = `SELECT ${trailSummaryColumns('t', 'NULL')}, description
  FROM trail t WHERE id = $1 AND ${canSeeTrail('t', 'NULL')}`;

export async function findPublicTrail(
  db: Queryable,
  trailId: string,
): Promise<PublicTrail | undefined> {
  const row = await db.row<TrailSummaryRow & { description: string }>(
    PUBLIC_TRAIL,
    [trailId],
  );
  return (
    row && {
      ...toTrailSummary(row),
      description: row.description,
      getVerdict: profile => verdictFor(profile, parseTrailRow(row).evidence),
    }
  );
}
