import { isKnownKind } from './kinds';

const ICON_BY_GROUP = {
  plans: 'alert-circle',
  requests: 'help-circle',
  visitors: 'user-check',
  content: 'radio',
};

/** Returns `{group, icon, preferences}` for each group that has a kind in `allPreferences`. */
export function groupPreferences(allPreferences) {
  const knownPreferences = allPreferences.filter(({ kind }) => isKnownKind(kind));
  return Object.entries(ICON_BY_GROUP)
    .map(([group, icon]) => ({
      group,
      icon,
      preferences: knownPreferences.filter((preference) => preference.group === group),
    }))
    .filter(({ preferences }) => preferences.length > 0);
}
