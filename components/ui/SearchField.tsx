import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.box}>
      <Icon name="search-outline" color="textMuted" />
      <AppTextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {props.value !== '' && (
        <AppPressable
          aria-label="Clear search"
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="textMuted" />
        </AppPressable>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.controlBackground,
    },
    clearButton: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.md },
  });
