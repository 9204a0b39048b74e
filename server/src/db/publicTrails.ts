import type { TrailEvidence, TrailSummary } from '@evenway/core';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';
import { HAS_KNOWN_STEPS } from './trailFilter.ts';
import {
  parseTrailRow,
  toTrailSummary,
  trailSummaryColumns,
  type TrailSummaryRow,
} from './trailSummaries.ts';

/** The trail fields that need no authentication. They exclude the owner. */
export interface PublicTrail extends TrailSummary {
  description: string;
  hasKnownSteps: boolean;
  evidence: TrailEvidence;
}

const PUBLIC_TRAIL = `SELECT ${trailSummaryColumns('t', 'NULL')}, description,
    ${HAS_KNOWN_STEPS} AS "hasKnownSteps"
  FROM trail t WHERE id = $1 AND ${canSeeTrail('t', 'NULL')}`;

export async function findPublicTrail(
  db: Queryable,
  trailId: string,
): Promise<PublicTrail | undefined> {
  const row = await db.row<
    TrailSummaryRow & Pick<PublicTrail, 'description' | 'hasKnownSteps'>
  >(PUBLIC_TRAIL, [trailId]);
  return (
    row && {
      ...toTrailSummary(row),
      description: row.description,
      hasKnownSteps: row.hasKnownSteps,
      evidence: parseTrailRow(row).evidence,
    }
  );
}
