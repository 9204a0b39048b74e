import type { CallResult } from '../ports/backend.ts';
import type { Account } from './account.ts';
import { serverSaid, UNREACHABLE } from './failures.ts';
import type { OutboxEntry } from './outboxEntry.ts';
import { toSegments } from './walkJournal.ts';

type SendResult = Promise<CallResult<unknown>>;

async function sendWalk(
  { client, journal }: Account,
  { id, walk }: OutboxEntry<'walk'>,
): SendResult {
  const chunks = await journal.readChunks(id);
  if (!chunks) {
    return UNREACHABLE;
  }
  const { kind, trailId, startedAt, endedAt } = walk;
  return client.call('uploadWalk', {
    id,
    kind,
    trailId,
    startedAt,
    endedAt,
    status: 'finished',
    segments: toSegments(chunks),
  });
}

async function sendPin(
  { client }: Account,
  { id, pin, edited }: OutboxEntry<'pin'>,
): SendResult {
  const created = await client.call('createPin', { ...pin, id });
  // createPin ignores changed fields if an earlier attempt already stored the pin.
  const { category, note } = pin;
  return created.ok && edited
    ? client.call('updatePin', { pinId: id, category, note })
    : created;
}

async function sendPinRemoval({ client }: Account, pinId: string): SendResult {
  const result = await client.call('deletePin', { pinId });
  const neverArrived = !result.ok && serverSaid(result.failure, 404);
  return neverArrived ? { ok: true, reply: {} } : result;
}

async function sendPhoto(
  { client }: Account,
  { id, pinId, file }: OutboxEntry<'photo'>,
  isQueued: () => boolean,
): SendResult {
  const uploaded = await client.call('uploadPhoto', { id }, file);
  return uploaded.ok && isQueued()
    ? client.call('attachPinPhoto', { pinId, url: uploaded.reply.url })
    : uploaded;
}

/**
 * Safe to repeat from the start, since every call carries an id made on the phone.
 * `isQueued` returns false once the user has discarded `entry`.
 */
export function sendEntry(
  account: Account,
  entry: OutboxEntry,
  isQueued: () => boolean,
): SendResult {
  switch (entry.kind) {
    case 'walk':
      return sendWalk(account, entry);
    case 'trail': {
      const { id, walkId, form } = entry;
      return account.client.call('createTrail', { ...form, id, walkId });
    }
    case 'pin':
      return sendPin(account, entry);
    case 'pinRemoval':
      return sendPinRemoval(account, entry.id);
    case 'photo':
      return sendPhoto(account, entry, isQueued);
  }
}
