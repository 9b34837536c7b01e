import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';

const MAX_BADGE_COUNT = 99;

interface TabBarButtonProps {
  label: string;
  icon: 'funnel' | 'chatbubbles' | 'calendar' | 'qr-code' | 'menu';
  isSelected: boolean;
  onPress: () => void;
  unreadCount?: number;
}

export function TabBarButton({
  label,
  icon,
  isSelected,
  onPress,
  unreadCount = 0,
}: TabBarButtonProps) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'tabBarActive' : 'tabBarInactive';

  return (
    <AppPressable
      role="tab"
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
      <AppText variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tab" color="tabBarActive" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    badge: {
      position: 'absolute',
      top: 6,
      left: '54%',
      minWidth: 18,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingVertical: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.unreadBadge,
    },
  });
