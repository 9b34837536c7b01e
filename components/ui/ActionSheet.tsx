import { View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

export type SheetAction = ListRowProps & { onPress: () => void };

interface ActionSheetProps {
  title: string;
  /** A `false` entry is skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** A menu. It calls `onClose`, then the chosen action's `onPress`. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                {...action}
                hasChevron={false}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
