import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui';

const DELETE_THRESHOLD = 110;

function renderDeleteBackground() {
  return (
    <View className="flex-1 items-end justify-center bg-danger-soft pr-6">
      <Icon name="trash-2" color="danger" />
    </View>
  );
}

export function SwipeToDelete({ onDelete, children }) {
  const swipeableRef = useRef(null);

  function handleOpen() {
    onDelete();
    // The row stays when the deletion is blocked, and the list recycles it otherwise.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={renderDeleteBackground}
      onSwipeableWillOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}
