export const preferences = {
  title: 'Settings',
  offline:
    'You’re offline. Your mobility profile, notifications and account can be changed once you’re connected.',
  notifications: {
    label: 'Notifications',
    on: 'You’re told of friend requests, new friends and comments on your pins.',
    off: 'You won’t be notified. Friend requests still wait in the Friends tab.',
  },
  voice: {
    label: 'Voice guidance',
    on: 'Turns and warnings are spoken aloud during a walk.',
    off: 'Turns and warnings are shown and the phone vibrates, but nothing is spoken.',
  },
  system: 'Automatic',
  systemHint: 'Automatic follows your phone’s setting.',
  theme: { label: 'Theme', light: 'Light', dark: 'Dark' },
  // Each language is named in its own script, so that its readers can find it.
  language: { label: 'Language', en: 'English', ko: '한국어' },
  units: { label: 'Distances', km: 'Kilometres', mi: 'Miles' },
  account: {
    title: 'Account',
    email: 'Signed in as',
    export: 'Export all my data',
    exporting: 'Preparing the file…',
    exportHint:
      'One file with everything Evenway holds about you, including where you have walked.',
    exportFileName: 'Evenway data',
  },
  credits: {
    title: 'Credits',
    map: 'Street map, steps, toilets and benches',
    cityTrails: 'City trails and the city’s warnings',
    cityFallback: 'The city’s open-data service',
    community: 'Community trails, pins and reviews',
    communitySource: 'The people who use Evenway',
    design: 'Typeface and icons',
    designSource:
      'Comfortaa (SIL Open Font License 1.1), Material Design Icons (Apache License 2.0)',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'To sign in again, you’ll need a code sent to {{email}}.',
    uploads_one:
      '1 upload hasn’t been sent. It stays on this phone until you sign in here again.',
    uploads_other:
      '{{count}} uploads haven’t been sent. They stay on this phone until you sign in here again.',
    walk: 'Your walk in progress stops. You can resume it when you sign in here again.',
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    warning: 'This can’t be undone.',
    removedTitle: 'What goes',
    removed:
      'Your profile, walks, trails, posts, reviews, likes, badges, friends and photos, and anything still waiting on this phone.',
    retainedTitle: 'What stays',
    retained:
      'Where your pins are and what kind they are, so that others are still warned. Your name, notes and photos are taken off them.',
    confirm: 'Delete my account',
  },
  removePhoto: 'Remove photo',
};
