import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/**
 * FlashList's cell container. It drops a layout event that arrives after its row has left the
 * list, for which FlashList throws "not enough layouts" (Shopify/flash-list#2291).
 */
export function ListCell({ index, onLayout, ...props }) {
  const list = useFlashListContext();
  function handleLayout(event) {
    if (list.getRef()?.getLayout(index)) onLayout(event);
  }
  return <View {...props} onLayout={handleLayout} />;
}
