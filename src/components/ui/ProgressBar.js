import { View } from 'react-native';

/** `progress` is a fraction; values outside 0 to 1 are clamped. */
export function ProgressBar({ label, progress }) {
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-surface-muted"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
