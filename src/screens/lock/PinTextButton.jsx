import {StyleSheet} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';

/** A secondary action on the navy page. */
export default function PinTextButton({label, onPress}) {
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <Text color="onHeaderMuted">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg},
});
