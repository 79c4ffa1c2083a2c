import { Text } from './ui';

/** A line above the main action of a Screen. Other props go to its Text. */
export function FooterNote({ color = 'textMuted', ...textProps }) {
  return <Text variant="caption" color={color} className="text-center" {...textProps} />;
}
