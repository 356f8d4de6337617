import {useNavigation} from '@react-navigation/native';
import UserPlusIcon from 'react-native-heroicons/outline/esm/UserPlusIcon.js';
import EmptyState from '../../components/ui/EmptyState.jsx';
import {t} from '../../locales/i18n.js';

/** Shown when there is nobody to ask. It leads to an invite for `circle`, or to a new circle if there is none. */
export default function NoInviteesState({circle}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={UserPlusIcon}
      color={circle?.color ?? 'rose'}
      title={t('requests.needsCircleTitle')}
      message={t(circle ? 'requests.needsMemberMessage' : 'requests.needsCircleMessage')}
      actionLabel={t(circle ? 'invites.title' : 'circles.createFirst')}
      onAction={() =>
        circle
          ? navigation.navigate('Invite', {circleId: circle.id})
          : navigation.navigate('CircleForm')
      }
    />
  );
}
