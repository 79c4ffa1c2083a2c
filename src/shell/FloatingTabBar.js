import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '@/components/ui';
import { TAB_BAR_SHADOW } from '@/theme/palette';

export function FloatingTabBar({ state, descriptors, navigation }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute left-4 right-4 items-center"
      style={{ bottom: Math.max(insets.bottom, 12), pointerEvents: 'box-none' }}
    >
      <View
        role="tablist"
        className="w-full max-w-md flex-row rounded-full bg-surface p-1.5"
        style={{ boxShadow: TAB_BAR_SHADOW }}
      >
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              className={`flex-1 items-center gap-0.5 rounded-full py-2 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
            >
              <Icon name={icon} color={color} />
              <Text variant="badge" color={color} numberOfLines={1}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
