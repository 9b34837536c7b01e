import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

export type SheetAction = ListRowProps & { onPress: () => void };

interface ActionSheetProps {
  title: string;
  description?: string;
  /** A `false` entry is skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** A menu. It calls `onClose`, then the chosen action's `onPress`. */
export function ActionSheet({ title, description, actions, onClose }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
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
