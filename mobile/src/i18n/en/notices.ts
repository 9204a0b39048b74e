export const notices = {
  label: 'Notification',
  open: 'View',
  friendRequest: '{{nickname}} sent you a friend request.',
  friendAccepted: '{{nickname}} accepted your friend request.',
  pinComment: '{{nickname}} commented on your pin.',
  badge: 'New badge: {{name}}',
  walkStopped:
    'Evenway had a problem, and warnings have stopped. Open the app to resume your walk.',
  unwritable:
    'This phone’s storage is full. Free some room, and keep Evenway open until everything is sent.',
  unreadable:
    'Something stored on this phone couldn’t be read, and was set aside.',
};
