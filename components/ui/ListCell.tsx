import { useFlashListContext } from '@shopify/flash-list';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** FlashList 2 throws when a cell's layout event arrives after its index has left the list. */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
