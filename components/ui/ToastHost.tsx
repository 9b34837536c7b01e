import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, shadows, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import type { ToastAction } from '@/utils/feedback';

// Positions the toast below the header's buttons, so that they stay reachable.
const TOP_OFFSET = sizes.touchTarget + spacing.xxl;

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

function ToastMessage({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>) {
  const styles = useStyles(createStyles);
  const { action } = props;

  function runAction() {
    hide();
    action?.onPress();
  }

  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      {type === 'error' ? (
        <Icon name="alert-circle" color="accent" />
      ) : (
        <Icon name="checkmark-circle" color="onHeroMuted" />
      )}
      <AppText variant="bodyStrong" color="tabBarActive" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <AppPressable onPress={runAction} style={styles.action}>
          <AppText variant="button" color="onHeroMuted">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      maxWidth: '92%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.tabBar,
      boxShadow: shadows.floating,
    },
    message: { flexShrink: 1, paddingVertical: spacing.md },
    action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.sm },
  });
