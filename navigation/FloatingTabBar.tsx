import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { radius, shadows, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useBarBottomMargin } from '@/hooks/useContentBottomInset';
import { useUnreadCount } from '@/hooks/useConversations';
import { TabBarButton } from '@/navigation/TabBarButton';
import type { TabParamList } from '@/navigation/types';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const bottom = useBarBottomMargin();
  const unreadCount = useUnreadCount();

  function getButtonProps(name: keyof TabParamList) {
    return {
      label: name,
      isSelected: state.routeNames[state.index] === name,
      onPress: () => navigation.navigate(name),
    };
  }

  return (
    <>
      <View style={[styles.scrim, { height: bottom + sizes.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        <View style={[styles.pill, styles.mainPill]}>
          <TabBarButton {...getButtonProps('Pipeline')} icon="funnel" />
          <TabBarButton {...getButtonProps('Inbox')} icon="chatbubbles" unreadCount={unreadCount} />
          <TabBarButton {...getButtonProps('Bookings')} icon="calendar" />
          <TabBarButton {...getButtonProps('Share')} icon="qr-code" />
        </View>
        <View style={[styles.pill, styles.morePill]}>
          <TabBarButton {...getButtonProps('More')} icon="menu" />
        </View>
      </View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The shadow fades the scrolling content into the background behind the bar.
    scrim: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      pointerEvents: 'none',
      backgroundColor: colors.background,
      boxShadow: `0 0 ${spacing.xl}px ${spacing.xl}px ${colors.background}`,
    },
    bar: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      flexDirection: 'row',
      gap: spacing.sm,
    },
    pill: {
      height: sizes.tabBar,
      flexDirection: 'row',
      borderRadius: radius.pill,
      backgroundColor: colors.tabBar,
      boxShadow: shadows.floating,
    },
    mainPill: { flex: 1, paddingHorizontal: spacing.sm },
    morePill: { width: sizes.tabBar },
  });
