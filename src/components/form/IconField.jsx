import {useFormikContext} from 'formik';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n.js';
import Card from '../ui/Card.jsx';
import IconButton from '../ui/IconButton.jsx';

/** A card that edits the Formik field `icon` in the form's `color`. `options` is a list of `{name, icon, label}`. */
export default function IconField({options}) {
  const {values, setFieldValue} = useFormikContext();
  return (
    <Card role="radiogroup" aria-label={t('form.icon')} style={styles.card}>
      {options.map(({name, icon, label}) => {
        const isSelected = name === values.icon;
        return (
          <View key={name} style={styles.cell}>
            <IconButton
              role="radio"
              aria-checked={isSelected}
              icon={icon}
              label={label}
              color={isSelected ? 'onPrimary' : 'textMuted'}
              background={isSelected ? values.color : 'fill'}
              onPress={() => setFieldValue('icon', name)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: 0},
  cell: {width: '25%', alignItems: 'center'},
});
