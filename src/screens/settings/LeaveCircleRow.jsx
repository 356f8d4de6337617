import UserMinusIcon from 'react-native-heroicons/outline/esm/UserMinusIcon.js';
import {CIRCLE_ICONS} from '../../components/CircleIcon.jsx';
import Row from '../../components/ui/Row.jsx';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {useLeaveCircle} from '../circles/useLeaveCircle.js';

export default function LeaveCircleRow({circles}) {
  const {showMenu} = useOverlays();
  const {confirmLeave, isLeaving} = useLeaveCircle();

  function handlePress() {
    showMenu({
      title: t('settings.leaveCircle'),
      options: circles.map(circle => ({
        icon: CIRCLE_ICONS[circle.icon],
        label: circle.name,
        onPress: () => confirmLeave(circle),
      })),
    });
  }

  return (
    <Row
      icon={UserMinusIcon}
      title={t('settings.leaveCircle')}
      disabled={isLeaving}
      onPress={handlePress}
    />
  );
}
