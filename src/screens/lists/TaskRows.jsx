import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import UserPlusIcon from 'react-native-heroicons/outline/esm/UserPlusIcon.js';
import Row from '../../components/ui/Row.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {updateListItem} from '../../services/listItems.js';
import ReminderRow from '../reminders/ReminderRow.jsx';
import {useTaskPickers} from './useTaskPickers.jsx';

/** A task's assignee and due date, which its author edits, and the viewer's own reminder. Each saves at once. */
export default function TaskRows({list, task, isEditable}) {
  const session = useSession();
  const {formatRelativeDate} = useDateFormatter();
  const {assigneeLabel, pickAssignee, pickDueDate} = useTaskPickers({
    task,
    circleId: list.circleId,
    onChange: fields => updateListItem(session, task, fields),
  });

  return (
    <>
      {Boolean(list.circleId) && (
        <Row
          icon={UserPlusIcon}
          title={t('lists.assignee')}
          value={assigneeLabel}
          onPress={isEditable ? pickAssignee : undefined}
        />
      )}
      <Row
        icon={CalendarIcon}
        title={t('lists.dueDate')}
        value={task.dueAt ? formatRelativeDate(task.dueAt) : t('common.none')}
        onPress={isEditable ? pickDueDate : undefined}
      />
      {!task.done && (
        <ReminderRow targetType="task" targetId={task.id} defaultDate={task.dueAt ?? undefined} />
      )}
    </>
  );
}
