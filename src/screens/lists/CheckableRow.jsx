import {StyleSheet, View} from 'react-native';
import CheckMark from '../../components/ui/CheckMark.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {spacing} from '../../theme.js';
import DueDateText from './DueDateText.jsx';

/** A list item's checkbox and text. `listTitle` follows the due date where the list is not obvious. */
export default function CheckableRow({
  item,
  circleId,
  listTitle,
  trailing,
  disabled,
  onToggle,
  onPress,
}) {
  const circle = useRecord('circles', circleId);
  // A disabled `Touchable` would dim the text of a read-only list.
  const Body = disabled ? View : Touchable;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={item.text}
        aria-checked={item.done}
        disabled={disabled}
        style={styles.checkbox}
        onPress={onToggle}>
        <CheckMark isChecked={item.done} color={circle?.color} />
      </Touchable>
      <Body style={styles.body} onPress={onPress}>
        <View style={styles.text}>
          <Text
            variant={item.done ? 'body' : 'bodyStrong'}
            color={item.done ? 'textMuted' : 'text'}
            style={item.done && styles.doneText}>
            {item.text}
          </Text>
          {Boolean(item.dueAt) && !item.done && (
            <DueDateText dueAt={item.dueAt} suffix={listTitle} />
          )}
        </View>
        {trailing}
      </Body>
    </View>
  );
}

const styles = StyleSheet.create({
  // The checkbox's touch target extends over the card's padding.
  row: {minHeight: 52, flexDirection: 'row', marginLeft: -spacing.lg},
  checkbox: {justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.md},
  body: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, paddingVertical: 10},
  doneText: {textDecorationLine: 'line-through'},
});
