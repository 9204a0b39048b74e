export const walk = {
  title: { follow: 'Walk in progress', record: 'Recording', short: 'Walk' },
  pausedNote: 'Paused. Distance and time aren’t being counted.',
  mapLabel: 'Map of your walk. The list button gives all that is on it.',
  listHazards: 'List what is on the way',
  voice: 'Voice guidance',
  distance: 'Distance',
  time: 'Time',
  toEnd: 'To the end',
  timeToGo: 'About {{time}} to go',
  trailTime: 'About {{time}} once you reach the route',
  arrivedHint: 'Finish when you’re ready, or turn back.',
  progress: 'Progress along the trail',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  finish: 'Finish',
  turnBack: 'Turn back',
  followLine: 'Keep to the path until its end.',
  noHazards: 'No known hazards ahead',
  pinsAge: 'Pins last updated {{age}}',
  pinsNotUpdating: 'Pins aren’t being updated',
  mayBeBlocked: 'You may not get through.',
  pinSaved: 'Pin saved. Thank you.',
  viewPin: 'View pin',
  locationDenied:
    'Location is off, so this walk can’t be measured and you’ll get no warnings.',
  onlyWhileOpen:
    'Background location is off, so Evenway records only while it’s open on the screen.',
  offline: 'You’re offline. Your walk is safe, but new pins won’t arrive.',
  signal: {
    searching: 'Looking for GPS…',
    weak: 'Weak GPS signal. Distance and warnings are on hold.',
    lost: 'No GPS signal. Distance and warnings are on hold.',
    tooFast: 'You’re moving too fast for this to count as walking.',
  },
  end: {
    follow: {
      title: 'Finish this walk?',
      message: 'You’ve gone {{distance}} so far.',
      save: 'Finish walk',
      continue: 'Keep walking',
    },
    record: {
      title: 'Stop recording?',
      message: 'You’ve recorded {{distance}}. Next you can name the trail.',
      save: 'Stop and save',
      continue: 'Keep recording',
    },
    tooShort: {
      title: 'Too short to save',
      message:
        'A trail must be at least {{minLength}} long, with {{minPoints}} or more GPS points. You’ve recorded {{distance}}.',
    },
    interrupted: {
      title: 'Carry on with your walk?',
      message:
        'Your walk was interrupted {{age}}. The {{distance}} you had gone is safe.',
    },
    discardTitle: 'Discard this walk?',
    discardMessage:
      'The {{distance}} you’ve gone will be lost. Pins you dropped stay.',
  },
  summary: {
    title: 'Walk complete',
    duration: 'Duration',
    averageSpeed: 'Average speed',
    mapLabel: 'Map of where you went',
    newBadge: 'New badge',
    uploading: 'Sending your walk…',
    notSynced:
      'Your walk is safe on this phone and will be sent when you’re connected. Badges, sharing and reviews follow after that.',
    questions: 'Help the next person',
    questionsHint: 'You passed these pins. Your answer keeps them current.',
    backToMap: 'Back to the map',
  },
};
