import type { RefusalTable } from './refusalTable.ts';

export const gpxRefusals = {} satisfies RefusalTable;
