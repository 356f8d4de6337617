import BackButton from '../../components/ui/BackButton.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Header from '../../components/ui/Header.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {t} from '../../locales/i18n.js';
import DueTaskRow from './DueTaskRow.jsx';
import {LIST_ICONS} from './listIcons.js';
import {useDueTasks} from './useDueTasks.js';

function renderTask({item}) {
  return (
    <RowGroup>
      <DueTaskRow task={item} />
    </RowGroup>
  );
}

export default function DueTasksScreen() {
  const tasks = useDueTasks();
  return (
    <Screen>
      <Header
        title={t('lists.dueTasks')}
        subtitle={t('lists.dueTasksSubtitle')}
        leading={<BackButton />}
      />
      <ListContent
        data={tasks}
        renderItem={renderTask}
        ListEmptyComponent={
          <EmptyState
            icon={LIST_ICONS.tasks}
            color="teal"
            title={t('lists.noDueTasksTitle')}
            message={t('lists.noDueTasksMessage')}
          />
        }
      />
    </Screen>
  );
}
