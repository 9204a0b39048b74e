export const reviews = {
  title: 'Reviews',
  count_one: '1 review',
  count_other: '{{count}} reviews',
  rated: 'Rated {{rating}} out of 5',
  yours: 'Your review',
  by: '{{nickname}}’s review',
  seeAll: 'See all reviews',
  write: 'Write review',
  edit: 'Edit review',
  empty: {
    title: 'No reviews yet',
    hint: 'Been this way? Tell the next person what to expect.',
  },
  stars: {
    label: 'Your rating',
    choice_one: '1 star, {{meaning}}',
    choice_other: '{{count}} stars, {{meaning}}',
    clear: 'Remove rating',
    unrated: 'Not rated',
    veryPoor: 'Very poor',
    poor: 'Poor',
    fair: 'All right',
    good: 'Good',
    excellent: 'Excellent',
  },
  form: {
    body: 'Your review (optional)',
    hint: 'How were the surface, the slopes and the places to rest?',
    audience:
      'Anyone who can see this trail can read your review, with your nickname.',
    submit: 'Save review',
    saved: 'Your review is saved.',
  },
  deletion: {
    title: 'Delete your review?',
    message: 'Your stars will no longer count towards this trail’s rating.',
  },
};
