/** The icon and tone of each value of getEventState. */
export const STATE_APPEARANCE = {
  open: { icon: 'users', tone: 'soft' },
  going: { icon: 'check', tone: 'success' },
  not_going: { icon: 'x', tone: 'inactive' },
  full: { icon: 'users', tone: 'warning' },
  waitlisted: { icon: 'clock', tone: 'warning' },
  started: { icon: 'activity', tone: 'soft' },
  ended: { icon: 'flag', tone: 'inactive' },
  cancelled: { icon: 'slash', tone: 'danger' },
};
