import { useActionState, type ReactElement } from 'react';
import type { Simulator } from '../simulator/simulator.ts';
import { useStore } from './useStore.ts';

async function addNeighbours(userId: string | null): Promise<string> {
  const response = await fetch(`/dev/neighbours/${userId}`, {
    method: 'PUT',
  }).catch(() => null);
  if (response?.ok) {
    return 'Added. See the map, Feed and Friends.';
  }
  return `Not added: ${(await response?.text()) ?? 'the server does not answer.'}`;
}

export function NeighboursButton({
  simulator,
}: {
  simulator: Simulator;
}): ReactElement {
  const { userId } = useStore(simulator.account);
  const [outcome, add, isAdding] = useActionState(
    () => addNeighbours(userId),
    'They bring walks, posts, pins and friend requests.',
  );
  return (
    <form action={add}>
      <button disabled={!userId || isAdding}>Add sample neighbours</button>
      <small role="status">
        {!userId ? 'Sign in first.' : isAdding ? 'Adding…' : outcome}
      </small>
    </form>
  );
}
