import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {NOTE_TYPES} from '../../domain/notes.js';
import {useFocusedSelector} from '../../hooks/useFocusedSelector.js';
import {t} from '../../locales/i18n.js';
import {selectJournalRows} from '../../store/notes.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import {spacing} from '../../theme.js';
import NoteCard from './NoteCard.jsx';
import {NOTE_ICONS} from './noteTypeOptions.js';

function JournalSectionHeader({section}) {
  const {today} = useRegion();
  const {formatDate} = useDateFormatter();
  if (section === 'pinned') {
    return <SectionHeader title={t('journal.pinned')} />;
  }
  const isCurrentYear = section.slice(0, 4) === today.slice(0, 4);
  return (
    <SectionHeader title={formatDate(`${section}-01`, isCurrentYear ? 'month' : 'monthYear')} />
  );
}

function renderRow({item}) {
  return item.section ? (
    <JournalSectionHeader section={item.section} />
  ) : (
    <NoteCard noteId={item.id} showsDay={!item.pinned} />
  );
}

export default function JournalPane() {
  const navigation = useNavigation();
  const {timeZone} = useRegion();
  const [filterType, setFilterType] = useState(null);
  const rows = useFocusedSelector(state => selectJournalRows(state, filterType, timeZone));
  const isLoading = useSelector(state => selectIsLoading(state, 'notes'));
  const newNoteType = filterType ?? 'diary';

  const filters = (
    <ChipRow role="radiogroup" aria-label={t('journal.filterLabel')} style={styles.filters}>
      {[null, ...NOTE_TYPES].map(type => (
        <ChoiceChip
          key={type ?? 'all'}
          label={t(`journal.filters.${type ?? 'all'}`)}
          isSelected={type === filterType}
          onPress={() => setFilterType(type)}
        />
      ))}
    </ChipRow>
  );

  const emptyState = (
    <EmptyState
      icon={NOTE_ICONS[newNoteType]}
      title={t(`journal.emptyTitle.${filterType ?? 'all'}`)}
      message={t(`journal.emptyMessage.${filterType ?? 'all'}`)}
      actionLabel={t(`journal.create.${newNoteType}`)}
      onAction={() => navigation.navigate('NoteEditor', {type: newNoteType})}
    />
  );

  return (
    <ListContent
      data={rows}
      renderItem={renderRow}
      initialNumToRender={6}
      ListHeaderComponent={rows.length > 0 || filterType ? filters : null}
      ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  filters: {marginTop: -spacing.xs, marginBottom: spacing.xs},
});
