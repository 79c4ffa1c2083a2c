import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, PageFade, Text, Touchable } from '@/components/ui';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';
import { TAB_BAR_SHADOW } from '@/theme/palette';

function TabButton({ title, icon, isSelected, onPress }) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      onPress={onPress}
      className={`flex-1 items-center gap-0.5 rounded-full py-2 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
    >
      <Icon name={icon} color={color} />
      <Text variant="badge" color={color} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, descriptors, navigation }) {
  const insets = useSafeAreaInsets();
  const paddingClass = useIsNarrow() ? 'px-2' : 'px-4';

  function renderTab(route, index) {
    const { title, icon } = descriptors[route.key].options;
    const isSelected = index === state.index;

    function handlePress() {
      // useScrollToTop listens for this event on the selected tab.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name, route.params);
    }

    return (
      <TabButton
        key={route.key}
        title={title}
        icon={icon}
        isSelected={isSelected}
        onPress={handlePress}
      />
    );
  }

  return (
    <View
      className={`absolute bottom-0 left-0 right-0 items-center ${paddingClass}`}
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <PageFade opaqueOffset={0.45} className="-top-3 bottom-0" />
      <View
        role="tablist"
        className="w-full max-w-md flex-row rounded-full border border-surface-muted bg-surface p-[5px]"
        style={{ boxShadow: TAB_BAR_SHADOW }}
      >
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
}
