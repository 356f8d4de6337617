import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import PencilSquareIcon from 'react-native-heroicons/outline/esm/PencilSquareIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import {useSelector} from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useRegion} from '../../context/clock.jsx';
import {useFocusedSelector} from '../../hooks/useFocusedSelector.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectCircleLists} from '../../store/lists.js';
import {selectCircleNoteIds} from '../../store/notes.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import {spacing} from '../../theme.js';
import NoteCard from '../journal/NoteCard.jsx';
import ListCard from './ListCard.jsx';
import {LIST_ICONS} from './listIcons.js';

function buildSection(section, rows) {
  return rows.length > 0 ? [{id: `section/${section}`, section}, ...rows] : [];
}

function renderRow({item: {id, section, list}}) {
  if (section) {
    return <SectionHeader title={t(`lists.circleSections.${section}`)} />;
  }
  return list ? <ListCard list={list} /> : <NoteCard noteId={id} />;
}

export default function CircleListsTab({circleId}) {
  const navigation = useNavigation();
  const {timeZone} = useRegion();
  const circle = useRecord('circles', circleId);
  const lists = useSelector(state => selectCircleLists(state, circleId));
  const noteIds = useFocusedSelector(state => selectCircleNoteIds(state, circleId, timeZone));
  const isLoading = useSelector(
    state => selectIsLoading(state, 'lists', circleId) || selectIsLoading(state, 'notes', circleId),
  );
  const listRows = lists.map(list => ({id: list.id, list}));
  const noteRows = noteIds.map(id => ({id}));
  const rows = [...buildSection('lists', listRows), ...buildSection('notes', noteRows)];

  const createButtons = (
    <ButtonRow>
      <Button
        icon={PlusIcon}
        label={t('lists.newTitle')}
        onPress={() => navigation.navigate('ListForm', {circleId})}
      />
      <Button
        variant="secondary"
        icon={PencilSquareIcon}
        label={t('journal.create.note')}
        onPress={() => navigation.navigate('NoteEditor', {circleId})}
      />
    </ButtonRow>
  );

  const emptyState = (
    <EmptyState
      icon={LIST_ICONS.checklist}
      color={circle.color}
      title={t('lists.circleEmptyTitle')}
      message={t('lists.circleEmptyMessage')}>
      {createButtons}
    </EmptyState>
  );

  return (
    <ListContent
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={rows.length > 0 ? createButtons : null}
      ListHeaderComponentStyle={styles.buttons}
      ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {marginBottom: spacing.md},
});
