import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import Text from '../../components/ui/Text.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectListProgress} from '../../store/lists.js';
import {spacing} from '../../theme.js';
import CardFooter from '../library/CardFooter.jsx';
import {LIST_ICONS} from './listIcons.js';

export default function ListCard({list}) {
  const navigation = useNavigation();
  const color = useRecord('circles', list.circleId)?.color ?? 'private';
  const {doneCount, itemCount} = useSelector(state => selectListProgress(state, list.id));

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('ListDetail', {listId: list.id})}>
      <IconTile icon={LIST_ICONS[list.type]} color={color} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="heading" numberOfLines={2} style={styles.title}>
            {list.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {itemCount === 0 ? t('lists.noItems') : t('lists.progress', {doneCount, itemCount})}
          </Text>
        </View>
        <View aria-hidden>
          <ProgressBar fraction={itemCount === 0 ? 0 : doneCount / itemCount} color={color} />
        </View>
        <CardFooter record={list} typeLabel={t(`lists.types.${list.type}`)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', paddingBottom: spacing.md},
  content: {flex: 1, gap: 10},
  titleRow: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  title: {flex: 1},
});
