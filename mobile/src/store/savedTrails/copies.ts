import {
  boundsOf,
  fromLineString,
  mapStylePath,
  padBounds,
  THEMES,
  toBbox,
  trailSummarySchema,
  type TrailDetail,
} from '@evenway/core';
import type { Account } from '../../offline/account.ts';
import { mapPackName } from '../../offline/trailCopies.ts';
import { selectLanguage } from '../preferences/slice.ts';
import type { AppThunk } from '../services.ts';
import {
  copyChanged,
  figuresOf,
  removalQueued,
  selectIsSaved,
} from './slice.ts';

/** Room for the way to the trail, and for a detour. */
const MAP_MARGIN_M = 400;

type Step = AppThunk<Promise<void>>;

export function keepDetail({ trails }: Account, detail: TrailDetail): Step {
  return async (dispatch, getState, { device }) => {
    const trailId = detail.trail.id;
    const before = await trails.readRecord(trailId);
    const summary = trailSummarySchema.safeParse(detail.trail).data;
    if (!summary || !selectIsSaved(getState(), trailId)) {
      return;
    }
    const record = {
      summary,
      keptAtMs: device.system.nowMs(),
      detailBytes: JSON.stringify(detail).length,
      map: before?.map ?? null,
    };
    await trails.keepSaved(record, detail);
    dispatch(copyChanged({ trailId, ...figuresOf(record) }));
  };
}

export function removeCopy(
  { cache, trails, userId }: Account,
  trailId: string,
): Step {
  return async (_dispatch, _getState, { device }) => {
    await Promise.allSettled([
      trails.removeSaved(trailId),
      // The trail may have left the saved list because access was revoked.
      cache.evict({ name: 'trail', input: { trailId } }),
      device.mapPacks.remove(mapPackName(userId, trailId)),
    ]);
  };
}

/** Needs no network. The saga removes the map pack, and unsaves the trail on the server when it can. */
export function removeSavedTrail(trailId: string): Step {
  return async (dispatch, _getState, { accounts }) => {
    await accounts.current?.trails.queueRemoval(trailId);
    dispatch(removalQueued(trailId));
  };
}

/** Downloads the map around a kept trail unless it is there already. Rejects if that fails. */
export function keepMap(account: Account, { trail }: TrailDetail): Step {
  return async (dispatch, getState, { device }) => {
    const { trails, userId } = account;
    const trailId = trail.id;
    const language = selectLanguage(getState());
    const bounds = padBounds(
      boundsOf(fromLineString(trail.path)),
      MAP_MARGIN_M,
    );
    const covers = [language, ...toBbox(bounds)].join();
    const before = await trails.readRecord(trailId);
    if (!before || before.map?.covers === covers) {
      return;
    }
    dispatch(copyChanged({ trailId, status: 'saving', share: 0 }));
    const styleUrls = THEMES.map(
      theme => device.backend.url + mapStylePath(theme, language),
    );
    const { bytes } = await device.mapPacks.download(
      { name: mapPackName(userId, trailId), styleUrls, bounds },
      share => dispatch(copyChanged({ trailId, share })),
    );
    const latest = await trails.readRecord(trailId);
    if (!latest) {
      // The star was taken away during the download.
      return dispatch(removeCopy(account, trailId));
    }
    const record = { ...latest, map: { covers, bytes } };
    await trails.keepSaved(record);
    dispatch(copyChanged({ trailId, bytes: figuresOf(record).bytes }));
  };
}
