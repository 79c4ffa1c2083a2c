export const STATUS_STYLES = {
  draft: { icon: 'edit-3', tone: 'muted' },
  refused: { icon: 'alert-circle', tone: 'warning' },
  waiting: { icon: 'clock', tone: 'warning' },
  uploading: { icon: 'upload-cloud', tone: 'soft' },
  failed: { icon: 'alert-triangle', tone: 'danger' },
  submitted: { icon: 'check', tone: 'success' },
  pending: { icon: 'clock', tone: 'soft' },
  approved: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'x-circle', tone: 'danger' },
  sent_back: { icon: 'corner-up-left', tone: 'warning' },
};
