import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import CardSegment from '../../components/ui/CardSegment.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import {buildSnippets} from '../../domain/search/snippets.js';
import {useRecord} from '../../hooks/useRecord.js';
import {spacing} from '../../theme.js';
import SnippetText from './SnippetText.jsx';
import {useResultPresentation} from './useResultPresentation.js';

function ResultRow({entry, terms, isFirst, isLast}) {
  const navigation = useNavigation();
  const {icon, color, captions, circleId, route} = useResultPresentation(entry);
  const circle = useRecord('circles', circleId);
  const {title, detail} = useMemo(() => buildSnippets(entry, terms), [entry, terms]);

  function handlePress() {
    Keyboard.dismiss();
    navigation.navigate(route.name, route.params);
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable style={styles.row} onPress={handlePress}>
        <IconTile icon={icon} color={color ?? circle?.color} />
        <View style={styles.text}>
          <SnippetText snippet={title} variant="bodyStrong" />
          {detail.length > 0 && (
            <SnippetText snippet={detail} variant="caption" color="textMuted" />
          )}
          <ChipRow style={styles.footer}>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {captions.filter(Boolean).join(' · ')}
            </Text>
            <VisibilityChip circleId={circleId} />
          </ChipRow>
        </View>
      </Touchable>
    </CardSegment>
  );
}

export default memo(ResultRow);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: 14},
  text: {flex: 1, gap: 2},
  footer: {justifyContent: 'space-between', rowGap: spacing.xs},
});
