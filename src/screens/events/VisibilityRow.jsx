import {StyleSheet, View} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/esm/ChevronRightIcon.js';
import EyeIcon from 'react-native-heroicons/outline/esm/EyeIcon.js';
import Icon from '../../components/ui/Icon.jsx';
import Row from '../../components/ui/Row.jsx';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';

/** A `RowGroup` row that shows who can see an event. */
export default function VisibilityRow({circleId, onPress}) {
  return (
    <Row
      icon={EyeIcon}
      title={t('visibility.title')}
      trailing={
        <View style={styles.trailing}>
          <VisibilityChip circleId={circleId} />
          {onPress && <Icon icon={ChevronRightIcon} size={18} color="textMuted" />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
