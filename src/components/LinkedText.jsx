import {StyleSheet} from 'react-native';
import {splitTextByLinks} from '../domain/textLinks.js';
import {useOpenLink} from '../hooks/useOpenLink.js';
import Text from './ui/Text.jsx';

/** Text whose web and mail addresses open on a tap. Nothing is fetched from them. */
export default function LinkedText({text, linkColor, onLinkLongPress, ...textProps}) {
  const openLink = useOpenLink();
  return (
    <Text {...textProps}>
      {splitTextByLinks(text).map((segment, index) =>
        segment.url ? (
          <Text
            key={index}
            role="link"
            color={linkColor}
            style={styles.link}
            onPress={() => openLink(segment.url)}
            onLongPress={onLinkLongPress}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
