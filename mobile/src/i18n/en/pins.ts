export const pins = {
  standing: {
    pending: 'Pending',
    open: 'Open',
    faded: 'Open, old',
    resolved: 'Resolved',
  },
  freshness: {
    pending: 'Pending: it will be sent when you’re connected',
    reported: 'Reported {{age}}',
    open: 'Confirmed {{age}}',
    faded: 'Last seen {{age}}, so it may be gone',
    resolved: 'Resolved, last seen {{age}}',
  },
};
