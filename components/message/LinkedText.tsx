import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/theme';

// The capture group makes String.split return each URL at an odd index.
const URL_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)\]'"])/;

/** Selectable text whose web addresses open in the browser. */
export function LinkedText({ text, color }: { text: string; color?: ColorName }) {
  return (
    <AppText selectable color={color}>
      {text.split(URL_PATTERN).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text
            key={index}
            role="link"
            onPress={() => openBrowserAsync(segment)}
            style={styles.link}
          >
            {segment}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
