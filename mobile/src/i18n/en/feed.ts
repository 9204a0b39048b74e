export const feed = {
  refresh: 'Refresh the feed',
  empty: {
    title: 'No posts yet — share your first walk.',
    hint: 'Open a trail or finish a walk, then choose Share to feed.',
    action: 'Find a trail',
  },
  yourPost: 'Your post',
  postBy: '{{nickname}}’s post',
  walked: 'Went {{distance}} in {{duration}}',
  like: 'Like',
  likeCount_one: '1 like',
  likeCount_other: '{{count}} likes',
  likeLabel: 'Like {{nickname}}’s post, {{likes}}',
  deletion: {
    title: 'Delete this post?',
    message: 'Its likes go with it. The trail and your walk stay.',
  },
  share: {
    title: 'Share to feed',
    caption: 'Caption (optional)',
    placeholder: 'What was it like?',
    walkHint: 'The post also shows your walk’s distance and time.',
    rating: 'Rating (optional)',
    audience: 'Who can see this post',
    audienceHint: {
      friends: 'Only your friends',
      public: 'Everyone on Evenway',
    },
    submit: 'Post',
    submitting: 'Posting…',
    privateTrail:
      'This trail is private. To share it, first open it to your friends or to everyone. What you type here is kept.',
    friendsTrail:
      'This trail is for friends only, so only your friends will see the post.',
    changeVisibility: 'Change who sees the trail',
    ownerOnly: {
      title: 'Only its maker can share this trail',
      hint: 'It’s open to their friends only. You can still walk it and review it.',
    },
    success: {
      title: 'Your post is in the feed',
      friends: 'Your friends can see it now.',
      public: 'Everyone who can see the trail can see it now.',
      openFeed: 'See it in the feed',
    },
  },
};
