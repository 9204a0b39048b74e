/** The code that Node, PostgreSQL or a library put on an error, if any. */
export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? '');
}
