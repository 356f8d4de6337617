import {useField} from 'formik';
import {View} from 'react-native';
import IconTile from '../../components/ui/IconTile.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {t} from '../../locales/i18n.js';
import CheckMark from './CheckMark.jsx';
import {LIST_ICONS} from './listIcons.js';

export default function ListTypeField() {
  const [{value}, , {setValue}] = useField('type');
  return (
    <View role="radiogroup" aria-label={t('lists.type')}>
      <RowGroup>
        {Object.entries(LIST_ICONS).map(([type, icon]) => (
          <Row
            key={type}
            role="radio"
            aria-checked={type === value}
            leading={<IconTile icon={icon} />}
            title={t(`lists.types.${type}`)}
            subtitle={t(`lists.typeHints.${type}`)}
            trailing={<CheckMark isChecked={type === value} />}
            onPress={() => setValue(type)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
