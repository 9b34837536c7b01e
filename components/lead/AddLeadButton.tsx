import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, shadows, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useContentBottomInset } from '@/hooks/useContentBottomInset';
import { useProGate } from '@/hooks/useProGate';

export function AddLeadButton() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const requirePro = useProGate('manualLeads');
  const bottom = useContentBottomInset() + spacing.lg;

  return (
    <AppPressable
      aria-label="Add lead"
      onPress={() => requirePro(() => navigation.navigate('AddLead'))}
      style={[styles.button, { bottom }]}
    >
      <Icon name="add" color="onPrimary" />
      <AppText variant="button" color="onPrimary">
        Lead
      </AppText>
    </AppPressable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: spacing.lg + spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
      boxShadow: shadows.floating,
    },
  });
