import sumBy from 'lodash/sumBy.js';
import {memo, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import ListContent from '../../components/ui/ListContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import Text from '../../components/ui/Text.jsx';
import {t} from '../../locales/i18n.js';
import {selectCircles} from '../../store/circles.js';
import {selectIsSearchIncomplete} from '../../store/search.js';
import {spacing} from '../../theme.js';
import NoResults from './NoResults.jsx';
import ResultRow from './ResultRow.jsx';

/** How many results of a group are listed while other groups are too. */
const PREVIEW_ENTRY_COUNT = 3;
const PARTLY_CACHED_GROUPS = ['all', 'events', 'messages'];

function countEntries(results) {
  return sumBy(results, ({entries}) => entries.length);
}

/** Each of `results` is the row of its own heading, and is followed by its entries. */
function listRows(results) {
  const entryCount = results.length > 1 ? PREVIEW_ENTRY_COUNT : Infinity;
  return results.flatMap(result => [result].concat(result.entries.slice(0, entryCount)));
}

function getRowKey({group, collection, record}) {
  return group ?? `${collection}/${record.id}`;
}

function getFooterText({selectedGroup, isIncomplete, hasCircles}) {
  if (isIncomplete) {
    return t('search.incomplete');
  }
  return hasCircles && PARTLY_CACHED_GROUPS.includes(selectedGroup) ? t('search.coverage') : null;
}

function ResultList({results, terms, selectedGroup, onSelectGroup}) {
  const isIncomplete = useSelector(selectIsSearchIncomplete);
  const hasCircles = useSelector(selectCircles).length > 0;
  const shownResults = results.filter(
    ({group}) => selectedGroup === 'all' || group === selectedGroup,
  );
  const rows = listRows(shownResults);
  const resultCount = countEntries(shownResults);
  const footerText = getFooterText({selectedGroup, isIncomplete, hasCircles});

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('search.resultCount', {count: resultCount}));
  }, [resultCount]);

  function getHeadingAction({group, entries}) {
    if (selectedGroup !== 'all') {
      return {detail: t('search.allResults'), onDetailPress: () => onSelectGroup('all')};
    }
    return results.length > 1 && entries.length > PREVIEW_ENTRY_COUNT
      ? {
          detail: t('search.showAll', {count: entries.length}),
          onDetailPress: () => onSelectGroup(group),
        }
      : null;
  }

  function renderRow({item, index}) {
    if (item.group) {
      return (
        <View style={styles.heading}>
          <SectionHeader title={t(`search.groups.${item.group}`)} {...getHeadingAction(item)} />
        </View>
      );
    }
    return (
      <ResultRow
        entry={item}
        terms={terms}
        isFirst={!rows[index - 1].record}
        isLast={!rows[index + 1]?.record}
      />
    );
  }

  const emptyState = isIncomplete ? (
    <View style={styles.skeleton}>
      <Skeleton />
    </View>
  ) : (
    <NoResults
      selectedGroup={selectedGroup}
      otherResultCount={countEntries(results)}
      onSelectGroup={onSelectGroup}
    />
  );

  return (
    <ListContent
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      windowSize={3}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        footerText && (
          <Text variant="caption" color="textMuted" align="center" style={styles.footer}>
            {footerText}
          </Text>
        )
      }
    />
  );
}

export default memo(ResultList);

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  heading: {paddingTop: spacing.lg, paddingBottom: spacing.md},
  skeleton: {paddingTop: spacing.lg},
  footer: {paddingTop: spacing.lg, paddingHorizontal: spacing.lg},
});
