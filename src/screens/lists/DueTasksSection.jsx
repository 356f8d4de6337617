import {useNavigation} from '@react-navigation/native';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {t} from '../../locales/i18n.js';
import DueTaskRow from './DueTaskRow.jsx';
import {useDueTasks} from './useDueTasks.js';

const MAX_ROW_COUNT = 5;

export default function DueTasksSection() {
  const navigation = useNavigation();
  const tasks = useDueTasks();
  if (tasks.length === 0) {
    return null;
  }
  const hasHiddenTasks = tasks.length > MAX_ROW_COUNT;
  return (
    <>
      <SectionHeader
        title={t('lists.dueTasks')}
        detail={hasHiddenTasks && t('lists.showAll', {count: tasks.length})}
        onDetailPress={hasHiddenTasks ? () => navigation.navigate('DueTasks') : undefined}
      />
      <RowGroup>
        {tasks.slice(0, MAX_ROW_COUNT).map(task => (
          <DueTaskRow key={task.id} task={task} />
        ))}
      </RowGroup>
    </>
  );
}
