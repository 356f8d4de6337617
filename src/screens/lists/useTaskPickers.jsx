import UserMinusIcon from 'react-native-heroicons/outline/esm/UserMinusIcon.js';
import {useSelector} from 'react-redux';
import {addDays} from '../../../functions/shared/dates.js';
import Avatar from '../../components/ui/Avatar.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import {useRegion} from '../../context/clock.jsx';
import {useDateTimePicker} from '../../hooks/useDateTimePicker.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {t} from '../../locales/i18n.js';
import {selectMembers} from '../../store/circles.js';

/** Returns functions that open the menus for the assignee and due date of `task`. `onChange` receives the new field. */
export function useTaskPickers({task, circleId, onChange}) {
  const {showMenu} = useOverlays();
  const {today} = useRegion();
  const weekStartsOn = useWeekStartsOn();
  const pickDateTime = useDateTimePicker();
  const members = useSelector(state => selectMembers(state, circleId));
  const {getLabel, getName} = useMemberNames(circleId);
  const formatAssignee = userId => (userId ? getLabel(userId) : t('lists.nobody'));

  function pickAssignee() {
    return showMenu({
      title: t('lists.assignee'),
      options: [null, ...members.map(({userId}) => userId)].map(assigneeId => ({
        label: formatAssignee(assigneeId),
        leading: assigneeId ? (
          <Avatar userId={assigneeId} name={getName(assigneeId)} />
        ) : (
          <IconTile icon={UserMinusIcon} />
        ),
        isSelected: assigneeId === (task.assigneeId ?? null),
        onPress: () => onChange({assigneeId}),
      })),
    });
  }

  async function pickCalendarDate() {
    const dueAt = await pickDateTime({
      title: t('lists.dueDate'),
      mode: 'date',
      value: task.dueAt ?? today,
      weekStartsOn,
    });
    if (dueAt) {
      onChange({dueAt});
    }
  }

  function pickDueDate() {
    return showMenu({
      title: t('lists.dueDate'),
      options: [
        {label: t('dates.today'), onPress: () => onChange({dueAt: today})},
        {label: t('dates.tomorrow'), onPress: () => onChange({dueAt: addDays(today, 1)})},
        {label: t('lists.pickDate'), onPress: pickCalendarDate},
        task.dueAt && {label: t('lists.noDueDate'), onPress: () => onChange({dueAt: null})},
      ],
    });
  }

  return {assigneeLabel: formatAssignee(task.assigneeId), pickAssignee, pickDueDate};
}
