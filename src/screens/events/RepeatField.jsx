import {useFormikContext} from 'formik';
import isEqual from 'lodash/isEqual.js';
import {StyleSheet} from 'react-native';
import FieldError from '../../components/form/FieldError.jsx';
import {
  alignSpanToRepeat,
  createRepeatSettings,
  getStartDate,
  isCustomRepeat,
  REPEAT_FREQUENCIES,
} from '../../domain/repeatSettings.js';
import {pickTimeSpan} from '../../domain/timeSpans.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import RepeatRow from './RepeatRow.jsx';
import RepeatSheet from './RepeatSheet.jsx';
import {useRepeatFormatter} from './useRepeatFormatter.js';

/** A `RowGroup` row that edits the Formik field `repeat`. Common choices take one tap. */
export default function RepeatField() {
  const {values, setValues} = useFormikContext();
  const {showMenu, showOverlay} = useOverlays();
  const weekStartsOn = useWeekStartsOn();
  const span = pickTimeSpan(values);
  const startDate = getStartDate(span);
  const {formatFrequency} = useRepeatFormatter(startDate);
  const createPreset = freq => createRepeatSettings({freq, startDate, weekStartsOn});

  function setRepeat(repeat) {
    setValues(current => ({...current, ...(repeat && alignSpanToRepeat(span, repeat)), repeat}));
  }

  async function openRepeatSheet() {
    const isEditable = values.repeat && !isCustomRepeat(values.repeat);
    const repeat = await showOverlay(close => (
      <RepeatSheet
        settings={isEditable ? values.repeat : createPreset('WEEKLY')}
        startDate={startDate}
        onSubmit={close}
      />
    ));
    if (repeat) {
      setRepeat(repeat);
    }
  }

  function handlePress() {
    const presetOptions = [null, ...REPEAT_FREQUENCIES.map(createPreset)].map(preset => ({
      label: formatFrequency(preset),
      isSelected: isEqual(preset, values.repeat && {...values.repeat, weekStartsOn}),
      onPress: () => setRepeat(preset),
    }));
    const customOption = {
      label: t('events.repeat.custom'),
      isSelected: !presetOptions.some(option => option.isSelected),
      onPress: openRepeatSheet,
    };
    showMenu({title: t('events.repeat.title'), options: [...presetOptions, customOption]});
  }

  return (
    <>
      <RepeatRow settings={values.repeat} span={span} onPress={handlePress} />
      <FieldError name="repeat" style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  error: {paddingBottom: spacing.sm},
});
