import Button from '../../components/ui/Button.jsx';
import {usePlatform} from '../../context/platform.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {signOutUser} from '../../services/sessionLifecycle.js';

export default function SwitchAccountButton() {
  const platform = usePlatform();
  const signOut = useServerAction(signOutUser);
  return (
    <Button
      isCompact
      variant="plain"
      label={t('auth.useAnotherAccount')}
      onPress={() => signOut.mutate(platform)}
    />
  );
}
