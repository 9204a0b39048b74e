/** An item can be in both lists if the reply to its upload was lost; it is listed once. */
export function prependPending<
  Pending extends { id: string },
  Fetched extends { id: string },
>(pending: Pending[], fetched: Fetched[]): (Pending | Fetched)[] {
  const pendingIds = new Set(pending.map(({ id }) => id));
  return [...pending, ...fetched.filter(({ id }) => !pendingIds.has(id))];
}
