/** Each tone pairs a fill with a content colour that reaches 4.5:1 on it. */
export const TONES = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  soft: { className: 'bg-primary-soft', color: 'primaryText' },
  muted: { className: 'bg-surface-muted', color: 'text' },
  inactive: { className: 'bg-surface-muted', color: 'textMuted' },
  surface: { className: 'bg-surface', color: 'text' },
  inverse: { className: 'bg-text', color: 'background' },
  plain: { className: 'bg-transparent', color: 'primaryText' },
  success: { className: 'bg-success-soft', color: 'success' },
  warning: { className: 'bg-warning-soft', color: 'warning' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
};
