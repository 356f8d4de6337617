import BellAlertIcon from 'react-native-heroicons/outline/esm/BellAlertIcon.js';
import BellSlashIcon from 'react-native-heroicons/outline/esm/BellSlashIcon.js';
import {useSelector} from 'react-redux';
import Banner from '../../components/ui/Banner.jsx';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {selectNotificationStyle} from '../../store/notifications.js';
import {useNotificationPermission} from './useNotificationPermission.js';

/** Asks for the notification permission, or explains its denial. It renders nothing if neither is needed. */
export default function PermissionBanner({style}) {
  const {links, pushService} = usePlatform();
  const isStyleOff = useSelector(selectNotificationStyle) === 'off';
  const {status, shouldRequest, requestPermissionIfNeeded} = useNotificationPermission();

  if (shouldRequest) {
    return (
      <Banner
        icon={BellAlertIcon}
        color="blue"
        message={t(
          pushService
            ? 'notifications.permissionReason'
            : 'notifications.permissionReasonWithoutPush',
        )}
        actionLabel={t('notifications.allow')}
        style={style}
        onAction={requestPermissionIfNeeded}
      />
    );
  }
  if (status === 'denied' && !isStyleOff) {
    return (
      <Banner
        icon={BellSlashIcon}
        color="amber"
        message={t('notifications.permissionDenied')}
        actionLabel={t('common.openSettings')}
        style={style}
        onAction={() => links.openSettings()}
      />
    );
  }
  return null;
}
