import {useNavigation} from '@react-navigation/native';
import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {setListItemDone} from '../../services/listItems.js';
import {selectListItem} from '../../store/lists.js';
import CheckableRow from './CheckableRow.jsx';

export default function DueTaskRow({task}) {
  const session = useSession();
  const navigation = useNavigation();
  const list = useRecord('lists', task.listId);
  if (!list) {
    return null;
  }

  // The edit time must follow the tick's, which `task` does not have.
  function reopenTask() {
    const tickedTask = selectListItem(session.store.getState(), task.id);
    if (tickedTask) {
      setListItemDone(session, list, tickedTask, false);
    }
    return Boolean(tickedTask);
  }

  function completeTask() {
    setListItemDone(session, list, task, true);
    showUndoToast(t('lists.taskDone'), reopenTask);
  }

  return (
    <CheckableRow
      item={task}
      circleId={list.circleId}
      listTitle={list.title}
      onToggle={completeTask}
      onPress={() => navigation.navigate('ListDetail', {listId: list.id})}
    />
  );
}
