import type { Post } from '@evenway/core';
import type { CallFailure } from '../ports/backend.ts';
import { useWrite } from './useWrite.ts';

interface PostLike extends Pick<Post, 'liked' | 'likeCount'> {
  busy: boolean;
  failure: CallFailure | undefined;
  setLiked(liked: boolean): void;
  clearFailure(): void;
}

/** Optimistic: `liked` and `likeCount` show the requested state while the call is in flight. */
export function usePostLike(post: Post): PostLike {
  const like = useWrite('likePost');
  const unlike = useWrite('unlikePost');
  const busy = like.busy || unlike.busy;
  const liked = busy ? like.busy : post.liked;

  function clearFailure(): void {
    like.reset();
    unlike.reset();
  }

  return {
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
    busy,
    failure: like.failure ?? unlike.failure,
    clearFailure,
    setLiked(nextLiked) {
      clearFailure();
      void (nextLiked ? like : unlike).send({ postId: post.id });
    },
  };
}
