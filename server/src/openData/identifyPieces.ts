import { geometryHash, worstGrade, type Piece } from './piece.ts';

export interface IdentifiedPiece extends Piece {
  /** Unique, and the same at every refresh. */
  id: string;
  /** Its place among all pieces, lowest row id first. */
  rank: number;
}

const byNumbers = new Intl.Collator('en', { numeric: true }).compare;

function byCodePoints(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/**
 * Puts pieces in an order that owes nothing to the provider's. A line that is
 * listed twice is kept once, with the worse of its grades.
 */
export function identifyPieces(pieces: readonly Piece[]): IdentifiedPiece[] {
  const sorted = pieces
    .map(piece => ({ piece, hash: geometryHash(piece.points) }))
    .sort(
      (a, b) =>
        Number(a.piece.rowId === null) - Number(b.piece.rowId === null) ||
        byNumbers(a.piece.rowId ?? '', b.piece.rowId ?? '') ||
        byCodePoints(a.hash, b.hash) ||
        byCodePoints(JSON.stringify(a.piece), JSON.stringify(b.piece)),
    );
  const byHash = new Map<string, IdentifiedPiece>();
  const takenIds = new Set<string>();
  for (const { piece, hash } of sorted) {
    const twin = byHash.get(hash);
    if (twin) {
      twin.grade = worstGrade([twin.grade, piece.grade]);
    } else {
      const rowId = piece.rowId ?? hash;
      const id = takenIds.has(rowId) ? `${rowId}#${hash}` : rowId;
      takenIds.add(id);
      byHash.set(hash, { ...piece, id, rank: byHash.size });
    }
  }
  return [...byHash.values()];
}
