export const friends = {
  refresh: 'Refresh friends and ranking',
  search: {
    label: 'Find a friend',
    resultCount_one: '1 person found',
    resultCount_other: '{{count}} people found',
    empty: 'Nobody found for “{{query}}”',
    emptyHint: 'Check the spelling. Their nickname is on their Me tab.',
  },
  sections: {
    incoming: 'Friend requests',
    outgoing: 'Sent requests',
    friends: 'Your friends',
    blocked: 'Blocked people',
  },
  empty: {
    title: 'Better with company',
    hint: 'Find a friend by nickname to share trails and compare your weeks.',
  },
  status: {
    incoming: 'Asked {{age}}',
    outgoing: 'Sent {{age}}',
    friend: 'Your friend',
  },
  request: {
    label: 'Add',
    spokenLabel: 'Add {{nickname}} as a friend',
    success: 'Friend request sent to {{nickname}}.',
  },
  accept: {
    label: 'Accept',
    spokenLabel: 'Accept {{nickname}}’s request',
    success: 'You and {{nickname}} are now friends.',
  },
  decline: {
    label: 'Decline',
    spokenLabel: 'Decline {{nickname}}’s request',
    success: 'You declined {{nickname}}’s request.',
  },
  cancel: {
    label: 'Cancel',
    spokenLabel: 'Cancel your request to {{nickname}}',
    success: 'Your request to {{nickname}} is cancelled.',
  },
  unblock: {
    label: 'Unblock',
    spokenLabel: 'Unblock {{nickname}}',
    success: '{{nickname}} is no longer blocked.',
  },
  unfriend: {
    label: 'Unfriend',
    title: 'Unfriend {{nickname}}?',
    message:
      'You’ll leave each other’s ranking and stop seeing what the other shares with friends. They won’t be notified.',
  },
  block: {
    label: 'Block {{nickname}}',
    title: 'Block {{nickname}}?',
    message:
      'Any friendship ends, they can’t send you requests, and you won’t see each other’s posts, reviews or comments. You can unblock them on the Friends tab.',
  },
  ranking: {
    title: 'This week’s ranking',
    since: 'Distance since {{date}}',
    ownName: '{{nickname}} (you)',
    row: 'Number {{rank}}, {{name}}, {{distance}}',
    noWalks: 'No walks yet this week. Yours could be the first.',
    alone: 'Add a friend to see how your weeks compare.',
    leading: 'You’re in the lead this week.',
    behind: '{{distance}} more to catch up with {{nickname}}.',
    tied: 'You’re level with {{nickname}}. Any walk moves you up.',
  },
};
