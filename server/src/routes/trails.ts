import type { CallReply } from '@evenway/core';
import type { AppContext } from '../context.ts';
import {
  findOriginalLines,
  findTrailRecord,
  listOwnTrails,
} from '../db/ownTrails.ts';
import {
  addSavedTrail,
  listSavedTrails,
  removeSavedTrail,
} from '../db/savedTrails.ts';
import { findTrailDetail } from '../db/trailDetail.ts';
import { findNearbyTrails, findTrailsInView } from '../db/trailSearch.ts';
import { found, Refusal } from '../lib/refusal.ts';
import {
  serializeWithField,
  type SerializedJson,
} from '../lib/serializedJson.ts';
import { awardBadges } from '../services/badges.ts';
import { createTrail, updateTrail, removeTrail } from '../services/trails.ts';
import type { TopicHandlers } from './handlers.ts';

export function trailHandlers(context: AppContext): TopicHandlers<'trails'> {
  const { db, cityTrails } = context;

  /** `causeId` identifies the write, so that its retry returns the same badges and a later edit none. */
  async function buildWriteReply(
    userId: string,
    trailId: string,
    causeId: string,
  ): Promise<SerializedJson<CallReply<'createTrail'>>> {
    const { trail } = found(await findTrailDetail(context, userId, trailId));
    const newBadges = await awardBadges(
      context,
      userId,
      ['publishedTrails'],
      causeId,
    );
    return serializeWithField({ newBadges }, 'trail', trail);
  }

  return {
    async nearbyTrails(search, { userId }) {
      const status = await cityTrails.ensureFresh();
      return {
        trails: await findNearbyTrails(db, userId, search),
        cityTrails: status,
      };
    },

    async trailsInView(search, { userId }) {
      const status = await cityTrails.ensureFresh();
      return {
        ...(await findTrailsInView(db, userId, search)),
        cityTrails: status,
      };
    },

    async trail({ trailId }, { userId }) {
      let detail = found(await findTrailDetail(context, userId, trailId));
      if (detail.detailsPending) {
        await cityTrails.completeDetails(trailId);
        detail = found(await findTrailDetail(context, userId, trailId));
      }
      const { trail, pins, landmarks, reviews } = detail;
      return serializeWithField({ pins, landmarks, reviews }, 'trail', trail);
    },

    async createTrail(input, { userId }) {
      await createTrail(context, userId, input);
      return buildWriteReply(userId, input.id, input.id);
    },

    async trailOriginal({ trailId }, { userId }) {
      const trail = await findTrailRecord(db, userId, trailId);
      if (!trail?.visible || trail.ownerId !== userId) {
        throw new Refusal('notFound');
      }
      const { form, origin } = trail;
      return {
        form,
        origin,
        lines: found(await findOriginalLines(db, trailId)),
      };
    },

    async updateTrail(change, { userId }) {
      const revisionId = await updateTrail(context, userId, change);
      return buildWriteReply(userId, change.trailId, revisionId);
    },

    async deleteTrail({ trailId }, { userId }) {
      await removeTrail(context, userId, trailId);
      return {};
    },

    myTrails: ({ cursor }, { userId }) => listOwnTrails(db, userId, cursor),

    savedTrails: async (_input, { userId }) => ({
      trails: await listSavedTrails(db, userId),
    }),

    async saveTrail({ trailId }, { userId }) {
      await addSavedTrail(db, userId, trailId);
      return {};
    },

    async unsaveTrail({ trailId }, { userId }) {
      await removeSavedTrail(db, userId, trailId);
      return {};
    },
  };
}
