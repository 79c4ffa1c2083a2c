/**
 * What a notification, search result, agenda row or live update can refer to, by target type.
 * `queryNames` are the keys of `queryKeys` whose data a change to the target makes stale.
 */
const TARGETS = {
  event: {
    moduleKey: 'events',
    icon: 'calendar',
    getPath: (id) => `/events/${id}`,
    queryNames: ['events', 'agenda', 'home'],
  },
  meeting: {
    moduleKey: 'meetings',
    icon: 'users',
    getPath: (id) => `/meetings/${id}`,
    queryNames: ['meetings', 'agenda', 'home'],
  },
  task: {
    moduleKey: 'tasks',
    icon: 'check-circle',
    getPath: (id) => `/tasks?taskId=${id}`,
    queryNames: ['agenda', 'meetings', 'home'],
  },
  booking: {
    moduleKey: 'bookings',
    icon: 'clock',
    getPath: (id) => `/bookings/${id}`,
    queryNames: ['bookings', 'agenda', 'home'],
  },
  resource: {
    moduleKey: 'bookings',
    icon: 'clock',
    getPath: (id) => `/bookings/resources/${id}`,
    queryNames: ['bookings'],
  },
  post: {
    moduleKey: 'news',
    icon: 'radio',
    getPath: (id) => `/news/${id}`,
    queryNames: ['news', 'home'],
  },
  article: {
    moduleKey: 'knowledge',
    icon: 'book-open',
    getPath: (id) => `/knowledge/articles/${id}`,
    queryNames: ['knowledge'],
  },
  file: {
    moduleKey: 'files',
    icon: 'file-text',
    getPath: (id) => `/files/${id}`,
    queryNames: ['files'],
  },
  form: {
    moduleKey: 'forms',
    icon: 'edit-3',
    getPath: (id) => `/forms/${id}`,
    queryNames: ['forms'],
  },
  asset: {
    moduleKey: 'assets',
    icon: 'package',
    getPath: (id) => `/my-assets/${id}`,
    queryNames: ['assets'],
  },
  visit: {
    moduleKey: 'visits',
    icon: 'user-check',
    getPath: (id) => `/visits/${id}`,
    queryNames: ['visits', 'home'],
  },
  site: {
    moduleKey: 'locations',
    icon: 'map-pin',
    getPath: () => '/locations',
    queryNames: ['locations', 'events', 'meetings', 'agenda', 'home'],
  },
  challenge: {
    moduleKey: 'challenges',
    icon: 'award',
    getPath: (id) => `/challenges/${id}`,
    queryNames: ['challenges'],
  },
};

/** Returns undefined for a `targetType` that this version of the app does not know. */
export function findTarget(targetType) {
  return Object.hasOwn(TARGETS, targetType) ? TARGETS[targetType] : undefined;
}
