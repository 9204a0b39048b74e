import type { RefusalTable } from './refusalTable.ts';

export const mapRefusals = {} satisfies RefusalTable;
