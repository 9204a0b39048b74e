/*
 * Where on the line is the walker, and going which way? The nearest point can't
 * tell on a loop, a ramp or a line that doubles back, so several guesses are
 * kept, each with the cost of the cheapest story that leads to it (a Viterbi
 * search). Costs are negative log-likelihoods, above the best guess's.
 */
import type { Fix } from '../../contract/walks.ts';
import { metresToEnd, type Direction, type Progress } from './course.ts';
import { closestApproaches, runsNear, type Stations } from './stations.ts';
import { judgeStride, MAX_MISFIT, offsetCost } from './strideCost.ts';

const MAX_GUESSES = 32;
const MAX_COST = 20;
const STATIONS_PER_GUESS = 3;
const SEED_REACH_M = 15;

const REVERSAL_COST = 8;
/** Leaving or rejoining the line at a slant must not read as turning back. */
const REVERSAL_COST_PER_M_AWAY = 0.3;
const JUMP_COST = 10;
const JUMP_BACK_COST = 2;
const JUMP_WHOLE_LINE_COST = 1.5;
const START_MIDWAY_COST = 3;
const START_COST_PER_M_MISSED = 1 / 15;
const START_REVERSED_COST = 1;
/** Where two stories fit equally well, noise must not make them take turns. */
const RIVAL_COST_PER_STRIDE = 0.15;
const RIVAL_HELD_AT_COST = 3;
const RIVAL_BEYOND_M = 30;

export interface Guess {
  station: number;
  direction: Direction;
  cost: number;
  /** The station where the walker joined or last turned back. */
  since: number;
  /** Stations really walked since then, without those jumped over. */
  walked: number;
}

export function progressOf(line: Stations, guess: Guess): Progress {
  return { alongM: guess.station * line.spacingM, direction: guess.direction };
}

function reversed({ station, direction, cost }: Guess): Guess {
  const opposite = direction > 0 ? -1 : 1;
  return { station, direction: opposite, cost, since: station, walked: 0 };
}

function areRivals(line: Stations, one: Guess, other: Guess): boolean {
  return (
    one.direction !== other.direction ||
    Math.abs(one.station - other.station) * line.spacingM > RIVAL_BEYOND_M
  );
}

/** Both directions at each place where the line comes by. */
function seedsAt(line: Stations, fix: Fix, awayM: number): Guess[] {
  return runsNear(line, fix, awayM + SEED_REACH_M)
    .flatMap(closestApproaches)
    .flatMap(near => {
      const { station } = near;
      const cost = offsetCost(near.awayM - awayM, fix);
      const seed: Guess = {
        station,
        direction: 1,
        cost,
        since: station,
        walked: 0,
      };
      return [seed, reversed(seed)];
    });
}

/** The cheapest guess for each few metres of line and each direction. */
type Pool = Map<number, Guess>;

function slotOf(station: number, direction: Direction): number {
  return (Math.floor(station / STATIONS_PER_GUESS) + 1) * direction;
}

/** Adds a guess, moved on by some stations, unless the pool has a cheaper one there. */
function offer(pool: Pool, guess: Guess, stations = 0, extraCost = 0): void {
  const { direction, since } = guess;
  const station = guess.station + stations * direction;
  const cost = guess.cost + extraCost;
  const slot = slotOf(station, direction);
  if (cost < (pool.get(slot)?.cost ?? Infinity)) {
    const walked = guess.walked + stations;
    pool.set(slot, { station, direction, cost, since, walked });
  }
}

function shortlist(pool: Pool): Guess[] {
  const sorted = [...pool.values()].sort(
    (first, second) => first.cost - second.cost,
  );
  return sorted
    .slice(0, MAX_GUESSES)
    .map(guess => ({ ...guess, cost: guess.cost - sorted[0].cost }))
    .filter(({ cost }) => cost <= MAX_COST);
}

/** People tend to start at an end, and more often at the first. */
export function firstGuesses(line: Stations, fix: Fix, awayM: number): Guess[] {
  const pool: Pool = new Map();
  for (const seed of seedsAt(line, fix, awayM)) {
    const missedM = line.lengthM - metresToEnd(line, progressOf(line, seed));
    const cost =
      Math.min(START_MIDWAY_COST, missedM * START_COST_PER_M_MISSED) +
      (seed.direction > 0 ? 0 : START_REVERSED_COST);
    offer(pool, seed, 0, cost);
  }
  return shortlist(pool);
}

/** A detour, a short cut or a lost signal most likely ends a little way ahead. */
function jump(
  line: Stations,
  leader: Guess,
  seed: Guess,
  baseCost: number,
): Guess {
  const ahead = (seed.station - leader.station) * leader.direction;
  const sameWay = seed.direction === leader.direction;
  const cost =
    baseCost +
    seed.cost +
    (Math.abs(ahead) / line.points.length) * JUMP_WHOLE_LINE_COST +
    (ahead < 0 ? JUMP_BACK_COST : 0) +
    (sameWay ? 0 : JUMP_BACK_COST);
  const carriesOn =
    sameWay && (seed.station - leader.since) * seed.direction > 0;
  return { ...(carriesOn ? leader : seed), station: seed.station, cost };
}

/** Moves the guesses on by one stride, which ends `awayM` from the line. */
export function nextGuesses(
  line: Stations,
  guesses: Guess[],
  stride: { from: Fix; to: Fix; awayM: number },
): Guess[] {
  const [leader] = guesses;
  const judge = judgeStride(line, stride.from, stride.to);
  const awayCost = stride.awayM * REVERSAL_COST_PER_M_AWAY;
  const pool: Pool = new Map();
  const advance = (guess: Guess, extraCost: number): void =>
    judge(guess.station, guess.direction).forEach((cost, stations) =>
      offer(pool, guess, stations, cost + extraCost),
    );
  for (const guess of guesses) {
    const isCloseRival =
      guess.cost < RIVAL_HELD_AT_COST && areRivals(line, guess, leader);
    advance(guess, isCloseRival ? RIVAL_COST_PER_STRIDE : 0);
  }
  advance(reversed(leader), REVERSAL_COST + awayCost);
  const bestCost = Math.min(...[...pool.values()].map(({ cost }) => cost));
  const jumpCost = Math.min(bestCost, MAX_MISFIT) + JUMP_COST + awayCost;
  for (const seed of seedsAt(line, stride.to, stride.awayM)) {
    offer(pool, jump(line, leader, seed, jumpCost));
  }
  return shortlist(pool);
}

/** The leading story, told the other way from here. */
export function turnedGuesses(line: Stations, guesses: Guess[]): Guess[] {
  return guesses
    .filter(guess => !areRivals(line, guess, guesses[0]))
    .map(reversed);
}
