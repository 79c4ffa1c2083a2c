import { i18n } from '@/i18n';

const STATUS_STYLES = {
  sent: { icon: 'send', tone: 'muted' },
  answered: { icon: 'message-square', tone: 'soft' },
  handled: { icon: 'check', tone: 'success' },
};

function getStatus({ reply, isHandled }) {
  if (reply !== '') return 'answered';
  return isHandled ? 'handled' : 'sent';
}

/** Returns the `label`, `icon` and `tone` of the feedback's status. */
export function describeStatus(feedback) {
  const status = getStatus(feedback);
  return { label: i18n.t(`feedback.statuses.${status}`), ...STATUS_STYLES[status] };
}
