import { boundsContain, type LatLng, type ServerMessage } from '@evenway/core';
import type { AppContext } from '../context.ts';
import {
  findAuthorAudience,
  findTrailAudience,
  type Audience,
} from '../db/audiences.ts';
import type { DatabaseEvent } from '../db/events.ts';
import { redactComment } from '../db/pinComments.ts';
import { toPin } from '../db/pinRows.ts';
import { serializeMessage, type Subscriber } from './subscriber.ts';

export function broadcastMessage(
  subscribers: Subscriber[],
  message: ServerMessage,
): void {
  if (subscribers.length > 0) {
    const bytes = serializeMessage(message);
    subscribers.forEach(subscriber => subscriber.send(bytes));
  }
}

function filterByPosition(
  subscribers: Subscriber[],
  position: LatLng,
): Subscriber[] {
  return subscribers.filter(
    ({ identity, area }) => identity && area && boundsContain(area, position),
  );
}

function partitionByAudience(
  subscribers: Subscriber[],
  audience: Audience,
): [Subscriber[], Subscriber[]] {
  const isInAudience = ({ identity }: Subscriber): boolean =>
    identity !== null && audience(identity.userId);
  return [
    subscribers.filter(isInAudience),
    subscribers.filter(subscriber => !isInAudience(subscriber)),
  ];
}

/** Sends `event` to the matching subscribers, redacted according to each one's access. */
export async function deliverEvent(
  { db, media }: AppContext,
  subscribers: Subscriber[],
  event: DatabaseEvent,
): Promise<void> {
  switch (event.type) {
    case 'pin': {
      const pin = toPin(event, media);
      const recipients = filterByPosition(subscribers, pin);
      const [withTrail, withoutTrail] =
        pin.trailId && recipients.length > 0
          ? partitionByAudience(
              recipients,
              await findTrailAudience(db, pin.trailId),
            )
          : [recipients, []];
      broadcastMessage(withTrail, { type: 'pin', pin });
      broadcastMessage(withoutTrail, {
        type: 'pin',
        pin: { ...pin, trailId: null },
      });
      return;
    }

    case 'pinRemoved':
      broadcastMessage(filterByPosition(subscribers, event), {
        type: 'pinRemoved',
        pinId: event.pinId,
      });
      return;

    case 'comment': {
      const recipients = filterByPosition(subscribers, event);
      const comment = { ...event.comment, mine: false };
      const [readers, blocked] =
        comment.body && event.authorId && recipients.length > 0
          ? partitionByAudience(
              recipients,
              await findAuthorAudience(db, event.authorId),
            )
          : [recipients, []];
      broadcastMessage(readers, { type: 'comment', comment });
      if (comment.action !== 'none') {
        broadcastMessage(blocked, {
          type: 'comment',
          comment: redactComment(comment),
        });
      }
      return;
    }

    case 'notice':
      broadcastMessage(
        subscribers.filter(({ identity }) => identity?.userId === event.userId),
        { type: 'notice', notice: event.notice },
      );
      return;

    case 'signedOut':
      subscribers
        .filter(({ identity }) => identity?.sessionId === event.sessionId)
        .forEach(subscriber => subscriber.signOut());
  }
}
