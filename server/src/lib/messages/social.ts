import type { RefusalTable } from './refusalTable.ts';

export const socialRefusals = {} satisfies RefusalTable;
