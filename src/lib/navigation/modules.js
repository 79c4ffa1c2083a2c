import { AGENDA_KEY, getDetailsKey, getListKey, HOME_KEY } from '../queries/queryKeys';

/**
 * @typedef {object} Target What a notification, search result, agenda row or update refers to.
 * @property {string} type The server's target type, and the root of the target's query keys.
 * @property {(id: string) => string} [getPath] Defaults to the module's path and the id.
 * @property {string} [icon] Defaults to the module's icon.
 * @property {string[][]} [dependentKeys] Queries besides its own lists that count or may gain it.
 * @property {boolean} [requiresReply] It enters `dependentKeys` only through the member's reply.
 */

const PLAN_KEYS = [AGENDA_KEY, HOME_KEY];

/**
 * Every module, in display order. A module without a tab has a tile on Home. One that
 * `excludesGuardians` has nothing for a guardian who is not a member in their own right.
 *
 * @type {{key: string, path: string, icon: string, hasTab?: boolean,
 *   excludesGuardians?: boolean, targets: Target[]}[]}
 */
export const MODULES = [
  {
    key: 'events',
    path: '/events',
    icon: 'calendar',
    hasTab: true,
    targets: [{ type: 'event', dependentKeys: PLAN_KEYS, requiresReply: true }],
  },
  {
    key: 'tasks',
    path: '/tasks',
    icon: 'check-circle',
    hasTab: true,
    targets: [
      {
        type: 'task',
        getPath: (id) => `/tasks?taskId=${id}`,
        // A meeting's action items show the state of their tasks.
        dependentKeys: [...PLAN_KEYS, getDetailsKey('meeting'), getListKey('meeting')],
      },
    ],
  },
  {
    key: 'news',
    path: '/news',
    icon: 'radio',
    targets: [{ type: 'post', dependentKeys: [HOME_KEY] }],
  },
  {
    key: 'meetings',
    path: '/meetings',
    icon: 'users',
    targets: [{ type: 'meeting', dependentKeys: PLAN_KEYS }],
  },
  {
    key: 'bookings',
    path: '/bookings',
    excludesGuardians: true,
    icon: 'clock',
    targets: [
      { type: 'booking', dependentKeys: PLAN_KEYS },
      { type: 'resource', getPath: (id) => `/bookings/resources/${id}` },
    ],
  },
  {
    key: 'forms',
    path: '/forms',
    icon: 'edit-3',
    targets: [
      { type: 'form', dependentKeys: [AGENDA_KEY] },
      {
        type: 'submission',
        getPath: (id) => `/forms/submissions/${id}`,
        dependentKeys: [AGENDA_KEY],
      },
    ],
  },
  { key: 'challenges', path: '/challenges', icon: 'award', targets: [{ type: 'challenge' }] },
  { key: 'files', path: '/files', icon: 'folder', targets: [{ type: 'file', icon: 'file-text' }] },
  {
    key: 'knowledge',
    path: '/knowledge',
    icon: 'book-open',
    targets: [
      {
        type: 'article',
        getPath: (id) => `/knowledge/articles/${id}`,
        dependentKeys: [AGENDA_KEY],
      },
    ],
  },
  // Metro reserves /assets.
  { key: 'assets', path: '/my-assets', icon: 'package', targets: [{ type: 'asset' }] },
  {
    key: 'locations',
    path: '/locations',
    icon: 'map-pin',
    targets: [{ type: 'site', getPath: () => '/locations' }],
  },
  {
    key: 'visits',
    path: '/visits',
    excludesGuardians: true,
    icon: 'user-check',
    targets: [{ type: 'visit', dependentKeys: [HOME_KEY] }],
  },
];

// Feedback is no module: it has no tile, and cannot be switched off.
const FEEDBACK = {
  key: null,
  path: '/feedback',
  icon: 'message-square',
  targets: [{ type: 'feedback' }],
};

const TARGETS = [...MODULES, FEEDBACK].flatMap(({ key, path, icon, targets }) =>
  targets.map((target) => ({
    moduleKey: key,
    icon,
    getPath: (id) => `${path}/${id}`,
    dependentKeys: [],
    ...target,
  })),
);

/** Returns undefined for a `targetType` that this version of the app does not know. */
export function findTarget(targetType) {
  return TARGETS.find(({ type }) => type === targetType);
}

export function isModuleEnabled(tenant, moduleKey) {
  return moduleKey === null || tenant.enabledModules.includes(moduleKey);
}

export function listAvailableModules({ tenant, isGuardianOnly }) {
  return MODULES.filter(
    ({ key, excludesGuardians }) =>
      isModuleEnabled(tenant, key) && !(excludesGuardians && isGuardianOnly),
  );
}

/** Returns the module that owns `routeName`, such as 'events/[id]', if any does. */
export function findRouteModule(routeName) {
  return MODULES.find(({ path }) => path === `/${routeName.split('/')[0]}`);
}
