import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {isFilled} from './entryStyles.js';
import OwnerInitial from './OwnerInitial.jsx';

/** The small title of a bar or block, after the initial of another member who owns it. */
export default function EntryTitle({entry, lineCount = 1}) {
  const color = isFilled(entry) ? 'onPrimary' : entry.color;
  // A column is narrower than many words, so lines break only between words and are clipped instead of ellipsised.
  const words = entry.title.split(/\s+/);
  const lines = [...words.slice(0, lineCount - 1), words.slice(lineCount - 1).join(' ')].filter(
    Boolean,
  );

  return (
    <View style={styles.clip}>
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          {index === 0 && Boolean(entry.ownerName) && <OwnerInitial entry={entry} size={11} />}
          <Text
            variant="label"
            color={color}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.title}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const UNCONSTRAINED_WIDTH = 1000;

const styles = StyleSheet.create({
  clip: {marginLeft: 3, marginRight: 2, overflow: 'hidden'},
  line: {
    width: UNCONSTRAINED_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  title: {fontSize: 10, letterSpacing: -0.1},
});
