import {StyleSheet, View} from 'react-native';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import Text from '../../components/ui/Text.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import {useOwnership} from './useOwnership.js';

/** The last line of a note's or list's card: its type, its author if that is another member, and who can see it. */
export default function CardFooter({record, typeLabel}) {
  const {isOwn, authorName} = useOwnership(record);
  return (
    <View style={styles.footer}>
      <Text variant="captionStrong" color="textMuted" numberOfLines={1} style={styles.type}>
        {isOwn ? typeLabel : t('library.typeWithAuthor', {type: typeLabel, name: authorName})}
      </Text>
      <VisibilityChip circleId={record.circleId} style={styles.chip} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  type: {flex: 1},
  chip: {maxWidth: '62%'},
});
