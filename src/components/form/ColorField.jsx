import {useField} from 'formik';
import {StyleSheet} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import {COLOR_NAMES} from '../../../functions/shared/fieldSchemas.js';
import {useColors} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE, radii} from '../../theme.js';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';
import Touchable from '../ui/Touchable.jsx';

/** A card that edits the Formik field `color`. */
export default function ColorField() {
  const colors = useColors();
  const [field, , {setValue}] = useField('color');
  return (
    <Card role="radiogroup" aria-label={t('colors.title')} style={styles.card}>
      {COLOR_NAMES.map(color => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`colors.${color}`)}
          aria-checked={color === field.value}
          style={[styles.swatch, {backgroundColor: colors[color]}]}
          onPress={() => setValue(color)}>
          {color === field.value && <Icon icon={CheckIcon} color="onPrimary" strokeWidth={2.4} />}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', justifyContent: 'space-between', gap: 0},
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
