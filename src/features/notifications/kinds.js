import { i18n } from '@/i18n';
import * as en from '@/i18n/en';

// The app knows each kind that has a label.
const KINDS = Object.keys(en.notifications.kinds);

const ICON_BY_KIND = new Map([
  ['event_published', 'calendar'],
  ['event_reply_due', 'help-circle'],
  ['event_reply_recorded', 'user-check'],
  ['event_promoted', 'calendar'],
  ['event_moved', 'clock'],
  ['event_cancelled', 'x-circle'],
  ['event_reminder', 'bell'],
  ['meeting_published', 'users'],
  ['meeting_reply_due', 'help-circle'],
  ['meeting_moved', 'clock'],
  ['meeting_cancelled', 'x-circle'],
  ['meeting_reminder', 'bell'],
  ['action_item_assigned', 'check-circle'],
  ['action_item_changed', 'edit-3'],
  ['task_assigned', 'check-circle'],
  ['task_due', 'check-circle'],
  ['task_changed', 'clock'],
  ['task_withdrawn', 'x-circle'],
  ['task_reminder', 'bell'],
  ['booking_created', 'clock'],
  ['booking_moved', 'map-pin'],
  ['booking_cancelled', 'x-circle'],
  ['booking_reminder', 'bell'],
  ['post_published', 'radio'],
  ['post_urgent', 'alert-triangle'],
  ['article_published', 'book-open'],
  ['article_due', 'bookmark'],
  ['file_published', 'file-text'],
  ['form_published', 'edit-3'],
  ['form_due', 'edit-3'],
  ['submission_decided', 'clipboard'],
  ['submission_deleted', 'x-circle'],
  ['feedback_answered', 'message-square'],
  ['asset_assigned', 'package'],
  ['asset_due', 'corner-down-left'],
  ['asset_due_changed', 'clock'],
  ['asset_unassigned', 'package'],
  ['visit_arrived', 'user-check'],
  ['challenge_published', 'award'],
  ['challenge_changed', 'award'],
  ['challenge_cancelled', 'x-circle'],
]);
const DANGER_ICONS = ['x-circle', 'alert-triangle'];

// A broadcast announces new content to an audience; other kinds concern the member directly.
function isBroadcastKind(kind) {
  return kind.endsWith('_published');
}

export function isKnownKind(kind) {
  return KINDS.includes(kind);
}

export function getKindIcon(kind) {
  return ICON_BY_KIND.get(kind) ?? 'bell';
}

export function getUnreadTone(kind) {
  return DANGER_ICONS.includes(getKindIcon(kind)) ? 'danger' : 'primary';
}

/** Returns Android's channels. The server sends each push on the channel named after its kind. */
export function listChannels() {
  return KINDS.map((kind) => ({
    id: kind,
    name: i18n.t(`notifications.kinds.${kind}`),
    isUrgent: !isBroadcastKind(kind),
  }));
}
