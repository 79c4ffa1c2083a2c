import { Text } from '@/components/ui';

/** A muted line that renders nothing when `text` is empty. */
export function DetailLine({ text }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}
