import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/esm/ArrowRightStartOnRectangleIcon.js';
import {useSelector} from 'react-redux';
import Row from '../../components/ui/Row.jsx';
import {usePlatform} from '../../context/platform.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {signOutUser} from '../../services/sessionLifecycle.js';
import {selectLocalOnlyCount} from '../../store/unsentChanges.js';

export default function SignOutRow() {
  const platform = usePlatform();
  const unsentCount = useSelector(selectLocalOnlyCount);
  const {askConfirmation} = useOverlays();
  const signOut = useServerAction(signOutUser);

  async function handlePress() {
    const isConfirmed = await askConfirmation({
      title: t('settings.signOutTitle'),
      message:
        unsentCount > 0
          ? t('settings.signOutUnsent', {count: unsentCount})
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      signOut.mutate(platform);
    }
  }

  return (
    <Row
      icon={ArrowRightStartOnRectangleIcon}
      title={t('settings.signOut')}
      trailing={null}
      disabled={signOut.isPending}
      onPress={handlePress}
    />
  );
}
