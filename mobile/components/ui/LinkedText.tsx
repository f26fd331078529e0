import { cleanText, splitAtLinks } from '@tender/models';
import { Linking, StyleSheet, Text } from 'react-native';

import { tones } from '@/styles/tokens';

import { AppText } from './AppText';

/** A description that a user wrote, in which web addresses can be opened. It may have been stored before cleaning. */
export function LinkedText({ text }: { text: string }) {
  return (
    <AppText selectable>
      {splitAtLinks(cleanText(text)).map((part, index) =>
        part.isLink ? (
          <Text key={index} role="link" style={styles.link} onPress={() => void Linking.openURL(part.text)}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { color: tones.teal.text, textDecorationLine: 'underline' },
});
