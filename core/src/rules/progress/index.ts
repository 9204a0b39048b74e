export * from './badges.ts';
export * from './calendar.ts';
export * from './ranking.ts';
export * from './streaks.ts';
export * from './totals.ts';
