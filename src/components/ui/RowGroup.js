import { Children, Fragment } from 'react';
import { View } from 'react-native';

export function Divider() {
  return <View className="mx-4 h-px bg-surface-muted" />;
}

/** Related rows on one card, with dividers between them. */
export function RowGroup({ children }) {
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
