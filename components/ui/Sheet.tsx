import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useOverlay } from '@/context/OverlayContext';
import { useStyles } from '@/context/ThemeContext';
import { useBarBottomMargin } from '@/hooks/useContentBottomInset';

const ANIMATION_DURATION_MS = 180;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, which is open while it is mounted. `children` update one commit after the caller,
 * so a text input's state must be inside them: a stale `value` resets the native text and cursor.
 */
export function Sheet(props: SheetProps) {
  // A link or a notification can open another screen above the one that owns the sheet.
  const isFocused = useIsFocused();
  const closeSheet = useEffectEvent(props.onClose);

  // This runs before the panel mounts, so a field with autoFocus opens the keyboard again.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  useOverlay(isFocused && <SheetPanel {...props} />);
  return null;
}

function SheetPanel({ title, onClose, footer, children }: SheetProps) {
  const styles = useStyles(createStyles);
  const marginTop = useSafeAreaInsets().top + spacing.xl;
  const paddingBottom = useBarBottomMargin();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.backdrop}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={[styles.panel, { marginTop, paddingBottom }]}
      >
        <View style={styles.header}>
          <AppText variant="subtitle" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end' },
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingBottom: spacing.sm,
    },
    title: { flex: 1, minWidth: 0 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  });
