import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {useColors} from '../../context/appearance.jsx';
import {radii} from '../../theme.js';
import {getInitial} from '../../utils/text.js';
import {isFilled} from './entryStyles.js';

/** The initial of the member who owns `entry`, on a disc that contrasts with the entry's surface. */
export default function OwnerInitial({entry, size}) {
  const colors = useColors();
  const [background, foreground] = isFilled(entry)
    ? ['onPrimary', entry.color]
    : [entry.color, 'onPrimary'];
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor: colors[background]}]}>
      <Text
        variant="heading"
        color={foreground}
        allowFontScaling={false}
        style={{fontSize: size * 0.7, lineHeight: size}}>
        {getInitial(entry.ownerName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
