import {useField} from 'formik';
import {StyleSheet, View} from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/esm/MinusIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import FieldError from '../../components/form/FieldError.jsx';
import FieldInput from '../../components/form/FieldInput.jsx';
import Card from '../../components/ui/Card.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Text from '../../components/ui/Text.jsx';
import {parseNumberCandidates} from '../../domain/decimals.js';
import {hasUnit} from '../../domain/trackers.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import {useNumberFormatter} from './useNumberFormatter.js';
import ValuePicker from './ValuePicker.jsx';

function getLabel({kind, unit}) {
  if (kind === 'yesno') {
    return t('trackers.entries.answer');
  }
  if (kind === 'scale') {
    return t('trackers.entries.ratingLabel');
  }
  return unit ? t('trackers.entries.amountInUnit', {unit}) : t('trackers.entries.amount');
}

function AmountInput({children, ...inputProps}) {
  return (
    <View style={styles.row}>
      <FieldInput
        selectTextOnFocus
        name="value"
        label={t('trackers.entries.amount')}
        variant="display"
        placeholder="0"
        style={styles.input}
        {...inputProps}
      />
      {children}
    </View>
  );
}

/** Edits the Formik field `value`: text for a count or number tracker, and a number for the other kinds. */
export default function EntryValueField({tracker}) {
  const [{value}, , {setValue}] = useField('value');
  const {decimalSeparator} = useNumberFormatter();

  function adjustCount(step) {
    const [count = 0] = parseNumberCandidates(value, decimalSeparator);
    setValue(String(Math.max(0, Math.round(count) + step)));
  }

  // The decimal keypad of iOS has no minus key.
  function toggleSign() {
    setValue(value.startsWith('-') ? value.slice(1) : `-${value}`);
  }

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textMuted">
        {getLabel(tracker)}
      </Text>
      {tracker.kind === 'count' && (
        <AmountInput inputMode="numeric">
          <IconButton
            icon={MinusIcon}
            label={t('trackers.entries.decrease')}
            color="text"
            background="fill"
            onPress={() => adjustCount(-1)}
          />
          <IconButton
            icon={PlusIcon}
            label={t('trackers.entries.increase')}
            color="text"
            background="fill"
            onPress={() => adjustCount(1)}
          />
        </AmountInput>
      )}
      {tracker.kind === 'number' && (
        <AmountInput inputMode="decimal" autoFocus={value === ''}>
          <ChoiceChip
            role="button"
            label="+/−"
            aria-label={t('trackers.entries.changeSign')}
            background="fill"
            onPress={toggleSign}
          />
        </AmountInput>
      )}
      {!hasUnit(tracker.kind) && (
        <ValuePicker tracker={tracker} value={value} onChange={setValue} />
      )}
      <FieldError name="value" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  input: {flex: 1},
});
