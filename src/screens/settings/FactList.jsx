import {StyleSheet, View} from 'react-native';
import IconTile from '../../components/ui/IconTile.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';

/** `facts` is a list of `{key, icon, color}`, whose translations have a `title` and a `text` under `keyPrefix`. */
export default function FactList({keyPrefix, facts}) {
  return (
    <RowGroup>
      {facts.map(({key, icon, color}) => (
        <Row
          key={key}
          leading={
            <View style={styles.tile}>
              <IconTile icon={icon} color={color} />
            </View>
          }
          title={t(`${keyPrefix}.${key}.title`)}
          subtitle={t(`${keyPrefix}.${key}.text`)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tile: {alignSelf: 'flex-start', paddingVertical: spacing.md},
});
