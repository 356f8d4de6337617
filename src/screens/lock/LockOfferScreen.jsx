import {useState} from 'react';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Footer from '../../components/ui/Footer.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {useBackHandler} from '../../hooks/useBackHandler.js';
import {t} from '../../locales/i18n.js';
import PinSetup from './PinSetup.jsx';

/** The last step of signing up. */
export default function LockOfferScreen({onDone}) {
  const [isAccepted, setIsAccepted] = useState(false);
  const cancelSetup = () => setIsAccepted(false);
  useBackHandler(isAccepted ? cancelSetup : undefined);

  if (isAccepted) {
    return <PinSetup onSaved={onDone} onCancel={cancelSetup} />;
  }
  return (
    <Screen>
      <Header title={t('lock.offerHeader')} />
      <ScrollContent>
        <EmptyState
          icon={LockClosedIcon}
          color="teal"
          title={t('lock.offerTitle')}
          message={t('lock.offerMessage')}
        />
      </ScrollContent>
      <Footer>
        <Button label={t('lock.setUp')} onPress={() => setIsAccepted(true)} />
        <Button label={t('common.notNow')} variant="secondary" onPress={onDone} />
      </Footer>
    </Screen>
  );
}
