import {StyleSheet, View} from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import {useSelector} from 'react-redux';
import {NOTIFICATION_STYLES} from '../../../functions/shared/notifications.js';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import Card from '../../components/ui/Card.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Text from '../../components/ui/Text.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {updateProfile} from '../../services/profile.js';
import {selectIsPushUnavailable, selectNotificationStyle} from '../../store/notifications.js';
import LockScreenPreview from './LockScreenPreview.jsx';
import PermissionBanner from './PermissionBanner.jsx';
import {useNotificationPermission} from './useNotificationPermission.js';

export default function NotificationSettingsSection() {
  const session = useSession();
  const {localNotifications, pushService} = usePlatform();
  const selectedStyle = useSelector(selectNotificationStyle);
  const isPushUnavailable = useSelector(selectIsPushUnavailable) || !pushService;
  const {status, exactAlarmStatus, isInAppOnly} = useNotificationPermission();

  return (
    <>
      <SectionHeader title={t('notifications.settingsTitle')} />
      <Card>
        <View role="radiogroup" aria-label={t('notifications.styleLabel')}>
          <ButtonRow>
            {NOTIFICATION_STYLES.map(notifStyle => (
              <Button
                key={notifStyle}
                isCompact
                role="radio"
                aria-checked={notifStyle === selectedStyle}
                variant={notifStyle === selectedStyle ? 'primary' : 'secondary'}
                label={t(`notifications.styles.${notifStyle}`)}
                style={styles.choice}
                onPress={() => updateProfile(session, {notifStyle})}
              />
            ))}
          </ButtonRow>
        </View>
        <LockScreenPreview notificationStyle={selectedStyle} />
        <Text variant="caption" color="textMuted">
          {t(`notifications.styleHints.${selectedStyle}`)}
        </Text>
        <PermissionBanner />
        {!isInAppOnly && status === 'granted' && exactAlarmStatus === 'denied' && (
          <Banner
            icon={ClockIcon}
            color="amber"
            message={t('notifications.inexactAlarms')}
            actionLabel={t('common.openSettings')}
            onAction={() => localNotifications.openExactAlarmSettings()}
          />
        )}
        {!isInAppOnly && isPushUnavailable && (
          <Banner icon={InformationCircleIcon} message={t('notifications.pushUnavailable')} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  choice: {minWidth: 72},
});
