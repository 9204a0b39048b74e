export const pins = {
  standing: {
    pending: 'Pending',
    refused: 'Not accepted',
    open: 'Open',
    faded: 'Open, old',
    resolved: 'Resolved',
  },
  freshness: {
    pending: 'Pending: it will be sent when you’re connected',
    refused: 'Not accepted, so nobody else can see it',
    reported: 'Reported {{age}}',
    open: 'Confirmed {{age}}',
    faded: 'Last seen {{age}}, so it may be gone',
    resolved: 'Resolved, last seen {{age}}',
  },
  title: 'Pin',
  mapLabel: 'Map of where the pin is',
  accuracy: 'Position accurate to about {{distance}}',
  form: {
    dropTitle: 'Drop pin',
    editTitle: 'Edit pin',
    category: 'What’s in the way?',
    note: 'Note',
    noteHint: 'How high is it? Is there a way round?',
    save: 'Save pin',
    audience: 'Everyone can see a pin, but not who dropped it.',
    located: 'The pin goes where you are, accurate to about {{distance}}.',
    inaccurate:
      'GPS places you only to within {{distance}}. Stay by the obstacle and update for a closer position.',
    updatePosition: 'Update position',
    locating: 'Finding where you are… Stay by the obstacle.',
    noPosition:
      'The pin can’t be saved until GPS finds you. Move into the open and try again.',
    locationDenied:
      'Location is off. A pin needs it, as it marks where you are.',
  },
  unfinished: {
    message: 'Evenway closed before you saved this pin.',
    continue: 'Finish this pin',
    discard: 'Discard and start a new pin',
    position: 'The pin goes where you started it, {{age}}.',
  },
  photos: {
    title: 'Photos',
    counter: '{{used}} of {{max}}',
    numbered: 'Photo {{number}}',
    enlarge: 'Enlarge photo {{number}}',
    remove: 'Remove photo {{number}}',
    waiting_one: '1 photo is waiting to be sent.',
    waiting_other: '{{count}} photos are waiting to be sent.',
    uploadFailed_one: 'Your pin is saved, but its photo didn’t upload.',
    uploadFailed_other:
      'Your pin is saved, but {{count}} photos didn’t upload.',
    retry: 'Retry upload',
  },
  rejected: 'Your pin wasn’t accepted.',
  pending_one: '1 pin is pending. It will be sent when you’re connected.',
  pending_other:
    '{{count}} pins are pending. They will be sent when you’re connected.',
  vote: {
    question: 'Still there?',
    confirm: 'Still there',
    resolve: 'Resolved',
    answer: { confirm: 'You said: still there', resolve: 'You said: resolved' },
    later: 'Ask me at the end',
    saved: 'Thank you. The pin is up to date.',
    offline: 'Answering needs a connection.',
    progress:
      'Marked resolved by {{resolveCount}} of {{required}} people needed to close it.',
    mine: 'You’re one of them.',
  },
  deletion: {
    title: 'Delete this pin?',
    message:
      'Its photos and comments go too, and nobody will be warned of it. If the obstacle has gone, mark it resolved instead.',
  },
  thread: {
    title: 'Comments',
    add: 'Add a comment',
    addHint: 'Your nickname shows beside what you write.',
    send: 'Send comment',
    edit: 'Edit your comment',
    empty: 'No comments yet. Tell others how you got past it.',
    unavailable: 'Comments and answers need a connection.',
    you: 'You',
    someone: 'Someone',
    commentBy: 'Comment by {{author}}',
    deleteTitle: 'Delete your comment?',
    deleteMessage:
      'The text goes. If you also gave an answer, it still counts.',
  },
};
