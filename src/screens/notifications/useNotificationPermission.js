import {useMutation, useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {showErrorToast} from '../../components/ui/toasts.js';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {selectNotificationStyle} from '../../store/notifications.js';

/**
 * Returns the phone's notification permissions, which all callers share. Each status is undefined until it is read.
 * `shouldRequest` is true if the user's style needs the permission and the phone has not asked for it yet.
 */
export function useNotificationPermission() {
  const {localNotifications} = usePlatform();
  const isStyleOff = useSelector(selectNotificationStyle) === 'off';
  const {data, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: async () => ({
      status: await localNotifications.getPermissionStatus(),
      exactAlarmStatus: await localNotifications.getExactAlarmStatus(),
    }),
    gcTime: Infinity,
  });
  const {mutate} = useMutation({
    mutationFn: () => localNotifications.requestPermission(),
    onSuccess: () => refetch(),
    onError: () => showErrorToast(t('errors.unknown')),
  });
  const shouldRequest = !isStyleOff && data?.status === 'undetermined';

  return {
    ...data,
    shouldRequest,
    isInAppOnly: isStyleOff || data?.status === 'denied',
    refreshPermission: refetch,
    requestPermissionIfNeeded() {
      if (shouldRequest) {
        mutate();
      }
    },
  };
}
