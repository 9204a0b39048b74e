export const me = {
  badges: {
    firstWalk: { title: 'First walk', description: 'Finish your first walk.' },
    distance5km: {
      title: 'Out and about',
      description: 'Cover 5 km (3.1 miles) in all.',
    },
    distance20km: {
      title: 'Going places',
      description: 'Cover 20 km (12.4 miles) in all.',
    },
    distance50km: {
      title: 'Far and wide',
      description: 'Cover 50 km (31.1 miles) in all.',
    },
    streak7days: {
      title: '7-day streak',
      description: 'Go for a walk on seven days in a row.',
    },
    firstTrail: {
      title: 'Trail maker',
      description: 'Share a trail of your own with friends or with everyone.',
    },
    pins10: {
      title: 'Lookout',
      description: 'Pin ten obstacles for those who come after you.',
    },
    confirmations10: {
      title: 'Pin checker',
      description: 'Confirm that ten pinned obstacles are still there.',
    },
  },
};
