import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/esm/ArrowRightStartOnRectangleIcon.js';
import {shallowEqual, useSelector} from 'react-redux';
import Row from '../../components/ui/Row.jsx';
import {usePlatform} from '../../context/platform.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {signOutUser} from '../../services/sessionLifecycle.js';
import {selectLocalOnlyCountsByKind} from '../../store/unsentChanges.js';

function listLossWarnings({queuedCount, overflowNoteCount, refusedTextCount}) {
  return [
    queuedCount > 0 && t('settings.signOutUnsent', {count: queuedCount}),
    overflowNoteCount > 0 && t('settings.signOutOverflow', {count: overflowNoteCount}),
    refusedTextCount > 0 && t('settings.signOutRefused'),
  ].filter(Boolean);
}

export default function SignOutRow() {
  const platform = usePlatform();
  const warnings = listLossWarnings(useSelector(selectLocalOnlyCountsByKind, shallowEqual));
  const {askConfirmation} = useOverlays();
  const signOut = useServerAction(signOutUser);

  async function handlePress() {
    const isConfirmed = await askConfirmation({
      title: t('settings.signOutTitle'),
      message: warnings.length > 0 ? warnings.join('\n\n') : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: warnings.length > 0,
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
