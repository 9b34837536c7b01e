import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';

export type TextFieldProps = FieldProps & Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'>;

export function TextField({
  label,
  icon,
  hint,
  error,
  secureTextEntry,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} icon={icon} hint={hint} error={error} isFocused={isFocused}>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputProps.multiline && styles.multilineInput}
      />
      {secureTextEntry && (
        <AppPressable
          aria-label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        >
          <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="textMuted" />
        </AppPressable>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multilineInput: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
  revealButton: { padding: spacing.md, marginRight: -spacing.md },
});
