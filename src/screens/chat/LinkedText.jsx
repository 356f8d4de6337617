import {StyleSheet} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {splitTextByLinks} from '../../domain/textLinks.js';
import {useOpenLink} from './useOpenLink.js';

/** Text whose web and mail addresses open on a tap. Nothing is fetched from them. */
export default function LinkedText({text, color, linkColor, style, onLinkLongPress}) {
  const openLink = useOpenLink();
  return (
    <Text color={color} style={style}>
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
