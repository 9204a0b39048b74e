import type { CallResult } from '../ports/backend.ts';
import type { Account } from './account.ts';
import { serverSaid, UNREACHABLE } from './failures.ts';
import type { OutboxEntry } from './outboxEntry.ts';
import { toSegments } from './walkJournal.ts';

type Sent = Promise<CallResult<unknown>>;

/** A walk or a pin is still worth having if its trail went away while it waited. */
async function withOrWithoutTrail(
  trailId: string | null,
  send: (trailId: string | null) => Sent,
): Sent {
  const result = await send(trailId);
  const trailIsGone = trailId && !result.ok && serverSaid(result.failure, 404);
  return trailIsGone ? send(null) : result;
}

async function sendWalk(
  { client, journal }: Account,
  { id, walk }: OutboxEntry<'walk'>,
): Sent {
  const chunks = await journal.readChunks(id);
  if (!chunks) {
    return UNREACHABLE;
  }
  const { kind, startedAt, endedAt } = walk;
  const input = { id, kind, startedAt, endedAt, segments: toSegments(chunks) };
  return withOrWithoutTrail(walk.trailId, trailId =>
    client.call('uploadWalk', { ...input, trailId, status: 'finished' }),
  );
}

async function sendPin(
  { client }: Account,
  { id, pin, edited }: OutboxEntry<'pin'>,
): Sent {
  const created = await withOrWithoutTrail(pin.trailId, trailId =>
    client.call('createPin', { ...pin, id, trailId }),
  );
  // An earlier try may have arrived, and a repeat changes nothing.
  const { category, note } = pin;
  return created.ok && edited
    ? client.call('updatePin', { pinId: id, category, note })
    : created;
}

async function sendPinRemoval({ client }: Account, pinId: string): Sent {
  const result = await client.call('deletePin', { pinId });
  const neverArrived = !result.ok && serverSaid(result.failure, 404);
  return neverArrived ? { ok: true, reply: {} } : result;
}

async function sendPhoto(
  { client }: Account,
  { id, pinId, file }: OutboxEntry<'photo'>,
): Sent {
  const uploaded = await client.call('uploadPhoto', { id }, file);
  return uploaded.ok
    ? client.call('attachPinPhoto', { pinId, url: uploaded.reply.url })
    : uploaded;
}

/** Safe to repeat from the start, since every call carries an id made on the phone. */
export function sendEntry(account: Account, entry: OutboxEntry): Sent {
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
      return sendPhoto(account, entry);
  }
}
