import { lineLengthM } from '@evenway/core';
import type { Chain } from './joinPieces.ts';
import type { Piece } from './piece.ts';

interface Naming {
  name: string;
  locality: string | null;
}

/** The name that covers most of the way. Any given name beats a made-up one. */
export function nameOf(pieces: readonly Piece[]): Naming {
  const named = pieces.filter(piece => piece.name !== null);
  const shares = new Map<string, Naming & { lengthM: number }>();
  for (const piece of named.length > 0 ? named : pieces) {
    const name = piece.name ?? piece.fallbackName;
    const share = shares.get(name) ?? {
      name,
      locality: piece.locality,
      lengthM: 0,
    };
    share.lengthM += lineLengthM(piece.points);
    shares.set(name, share);
  }
  return [...shares.values()].reduce((a, b) => (b.lengthM > a.lengthM ? b : a));
}

/** Of namesakes, the longest keeps the name; the rest add a neighbourhood or a number. */
export function distinctNames(chains: readonly Chain<Piece>[]): string[] {
  const longestFirst = chains
    .map(({ pieces, points }, index) => ({
      ...nameOf(pieces),
      lengthM: lineLengthM(points),
      index,
    }))
    .sort((a, b) => b.lengthM - a.lengthM);
  const taken = new Set(longestFirst.map(({ name }) => name));
  const holders = new Map<string, { locality: string | null; count: number }>();
  const names = new Array<string>(chains.length);
  for (const { name, locality, index } of longestFirst) {
    const holder = holders.get(name);
    if (!holder) {
      holders.set(name, { locality, count: 1 });
      names[index] = name;
      continue;
    }
    const localityTells =
      locality && locality !== holder.locality && !name.includes(locality);
    let distinct = localityTells ? `${name} (${locality})` : name;
    while (taken.has(distinct)) {
      distinct = `${name} (${++holder.count})`;
    }
    taken.add(distinct);
    names[index] = distinct;
  }
  return names;
}
