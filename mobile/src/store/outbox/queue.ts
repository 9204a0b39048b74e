import { discardPhotos } from '../../offline/discardPhotos.ts';
import {
  parentIdOf,
  type OutboxEntry,
  type OutboxItem,
} from '../../offline/outboxEntry.ts';
import type { AppThunk } from '../services.ts';
import { entriesKept, entriesRemoved } from './slice.ts';

type Step = AppThunk<Promise<void>>;

/** Adds or replaces entries, all or none. Resolves once they would survive a crash. */
export function keepEntries(entries: OutboxEntry[]): Step {
  return async (dispatch, _getState, { accounts }) => {
    const written = accounts.current?.outbox.write(
      Object.fromEntries(entries.map(entry => [entry.id, entry])),
    );
    dispatch(entriesKept(entries));
    await written;
  };
}

export function enqueue(items: OutboxItem[]): Step {
  return (dispatch, getState, { device }) => {
    const lastOrder = getState().outbox.entries.at(-1)?.order ?? 0;
    const firstOrder = Math.max(device.system.nowMs(), lastOrder + 1);
    return dispatch(
      keepEntries(
        items.map((item, index) => ({
          ...item,
          order: firstOrder + index,
          refusal: null,
        })),
      ),
    );
  };
}

/** Removes entries, with the fixes and files that were kept for them. */
export function removeEntries(entries: OutboxEntry[]): Step {
  return async (dispatch, _getState, { accounts, device }) => {
    const account = accounts.current;
    const ids = entries.map(({ id }) => id);
    // The journal goes first: a walk left there with no entry would look interrupted.
    const removals = [
      ...entries
        .filter(entry => entry.kind === 'walk')
        .map(({ id }) => account?.journal.remove(id)),
      account?.outbox.remove(ids),
    ];
    dispatch(entriesRemoved(ids));
    await Promise.all(removals);
    await discardPhotos(
      device.photos,
      entries.filter(entry => entry.kind === 'photo').map(({ file }) => file),
    );
  };
}

function withDependants(entries: OutboxEntry[], id: string): OutboxEntry[] {
  return entries.filter(entry => entry.id === id || parentIdOf(entry) === id);
}

/** Tries an entry again now. A pin's id stands for its photos too. */
export function retryUnsent(id: string): Step {
  return (dispatch, getState) =>
    dispatch(
      keepEntries(
        withDependants(getState().outbox.entries, id).map(entry => ({
          ...entry,
          refusal: null,
        })),
      ),
    );
}

/** Gives up on an entry, and on those that need it: a pin's photos, or a walk's trail. */
export function discardUnsent(id: string): Step {
  return (dispatch, getState) =>
    dispatch(removeEntries(withDependants(getState().outbox.entries, id)));
}
