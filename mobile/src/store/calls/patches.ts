import {
  boundsContain,
  fromBbox,
  type CallReply,
  type Pin,
} from '@evenway/core';
import type { AppThunk } from '../services.ts';
import { reads } from './reads.ts';

const { selectCachedArgsForQuery, updateQueryData } = reads.util;

export function patchLikes(
  postId: string,
  likes: CallReply<'likePost'>,
): AppThunk {
  return dispatch => {
    dispatch(
      updateQueryData('paged', { name: 'feed', input: {} }, ({ pages }) => {
        pages
          .flatMap(({ reply }) => (reply as CallReply<'feed'>).posts)
          .filter(post => post.id === postId)
          .forEach(post => Object.assign(post, likes));
      }),
    );
  };
}

/** Keeps a pin on the map between leaving the outbox and the next fetch. */
export function patchNewPin(pin: Pin): AppThunk {
  return (dispatch, getState) => {
    for (const request of selectCachedArgsForQuery(getState(), 'single')) {
      const showsPin =
        request.name === 'pinsInView'
          ? boundsContain(fromBbox(request.input.bbox), pin)
          : request.name === 'trail' && request.input.trailId === pin.trailId;
      if (showsPin) {
        dispatch(
          updateQueryData('single', request, ({ reply }) => {
            const { pins } = reply as { pins: Pin[] };
            if (!pins.some(({ id }) => id === pin.id)) {
              pins.push(pin);
            }
          }),
        );
      }
    }
  };
}
