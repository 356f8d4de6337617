import {useField} from 'formik';
import {View} from 'react-native';
import CheckMark from '../ui/CheckMark.jsx';
import IconTile from '../ui/IconTile.jsx';
import Row from '../ui/Row.jsx';
import RowGroup from '../ui/RowGroup.jsx';

/** Sets the Formik field `name` to the `value` of one of `options`, each a `{value, icon, title, subtitle}`. */
export default function RadioRowsField({name, label, options}) {
  const [{value: selectedValue}, , {setValue}] = useField(name);
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(({value, icon, title, subtitle}) => (
          <Row
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={subtitle}
            trailing={<CheckMark isChecked={value === selectedValue} />}
            onPress={() => setValue(value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
