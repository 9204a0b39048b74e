export const me = {
  editProfile: 'Edit profile',
  stats: {
    week: 'This week',
    lifetime: 'All time',
    distance: 'Distance',
    walks: 'Walks',
    minutes: 'Minutes',
    since: 'With Evenway since {{month}}',
    streak_one: '1-day streak',
    streak_other: '{{count}}-day streak',
  },
  chart: {
    title: 'Last 7 days',
    caption: { km: 'Last 7 days, in km', mi: 'Last 7 days, in miles' },
    today: 'Today',
    noWalk: 'no walk',
    empty: 'No walks in the last 7 days.\nYour next one will show here.',
  },
  badgeGrid: {
    title: 'Badges · {{earned}}\u00A0of\u00A0{{total}}',
    locked: 'Locked',
    earned: 'Earned',
    earnedOn: 'Earned on {{date}}',
    distanceLeft: '{{distance}} to go',
    progress: {
      walks: '{{progress}} of {{threshold}} walk',
      streakDays: '{{progress}} of {{threshold}} days',
      publishedTrails: '{{progress}} of {{threshold}} trail',
      pins: '{{progress}} of {{threshold}} pins',
      confirmedPins: '{{progress}} of {{threshold}} checks',
    },
  },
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
  pending: 'Pending: waiting to be sent',
  refused: 'Not accepted: open it to see why',
  openMap: 'Open the map',
  trails: {
    title: 'My trails',
    importGpx: 'Import a GPX file',
    recorded: 'Recorded {{date}}',
    imported: 'Imported {{date}}',
    empty: 'No trails of your own yet',
    emptyHint:
      'Record a walk from the map and save it as a trail, or bring one in from a file.',
  },
  walks: {
    title: 'My walks',
    untitled: { follow: 'Trail walk', record: 'Recorded walk' },
    empty: 'No walks yet',
    emptyHint: 'Follow a trail or record your own. Only you see this list.',
  },
  pastWalk: {
    title: 'Walk',
    noTrack: 'There’s no line to show, as no movement was recorded.',
    openTrail: 'Open trail',
    privacy: 'Only you can see this line.',
    deletion: {
      title: 'Delete this walk?',
      message:
        'Its distance comes off your totals and the weekly ranking. Your badges stay, and so does any trail made of it.',
    },
  },
  pins: {
    title: 'My pins',
    empty: 'No pins yet',
    emptyHint:
      'When something is in your way, drop a pin to warn whoever comes next.',
  },
  saved: {
    title: 'Saved trails',
    summary_one: '1 trail, using {{megabytes}} MB on this phone',
    summary_other: '{{count}} trails, using {{megabytes}} MB on this phone',
    pinsAge: 'Pins checked {{age}}',
    remove: 'Remove',
    removeNamed: 'Remove {{name}}',
    removal: {
      title: 'Remove “{{name}}”?',
      message:
        'Its star and its offline map go. You can save it again whenever you’re connected.',
    },
    empty: 'No saved trails yet',
    emptyHint:
      'Tap the star on a trail to keep it on this phone, with its map and pins. It then works with no signal.',
  },
  uploads: {
    title: 'Uploads',
    refusedBanner_one: '1 upload wasn’t accepted.',
    refusedBanner_other: '{{count}} uploads weren’t accepted.',
    review: 'See why',
    refusedHeading: 'Not accepted',
    waitingHeading: 'Waiting to be sent',
    offline:
      'You’re offline. These are safe on this phone, and will be sent when you’re connected.',
    kind: {
      walk: 'Walk',
      trail: 'Trail',
      pin: 'Pin',
      pinRemoval: 'Deletion of a pin',
      photo: 'Photo for a pin',
    },
    status: {
      offline: 'Waiting for a connection',
      sending: 'Sending…',
      queued: 'Waiting its turn',
      afterWalk: 'Will be sent after its walk',
      afterPin: 'Will be sent after its pin',
      retrying: 'Not sent yet. Evenway will keep trying.',
    },
    retryNamed: 'Try again: {{name}}',
    discardNamed: 'Discard {{name}}',
    discardTitle: 'Discard “{{name}}”?',
    discardMessage: {
      walk: 'This walk is only on this phone. It will be lost, with any trail made of it.',
      trail:
        'This trail is only on this phone, and will be lost. Your walk stays.',
      pin: 'This pin is only on this phone. It will be lost, with its photos.',
      pinRemoval:
        'The pin may stay on the map. You can delete it from My pins.',
      photo: 'The pin stays, without this photo.',
    },
    empty: 'Everything has been sent',
    emptyHint:
      'Walks, trails and pins made with no signal wait here until you’re connected.',
  },
};
