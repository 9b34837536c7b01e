import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';

interface AuthPromptProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** A question and its text button, at the bottom of an AuthLayout. */
export function AuthPrompt({ question, label, onPress }: AuthPromptProps) {
  return (
    <View style={styles.prompt}>
      <AppText color="textMuted">{question}</AppText>
      <Button variant="text" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
  },
});
