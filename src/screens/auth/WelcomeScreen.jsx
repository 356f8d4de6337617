import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import {useSignOutReason, useSignUpDraft} from '../../context/signUpDraft.jsx';
import {t} from '../../locales/i18n.js';
import BrandLayout from './BrandLayout.jsx';

export default function WelcomeScreen({navigation}) {
  const [, setDraft] = useSignUpDraft();
  const [signOutReason, setSignOutReason] = useSignOutReason();

  // Every sign-in starts here, so nothing that the previous person entered reaches the next.
  function startSignIn(routeName) {
    setDraft({});
    setSignOutReason(null);
    navigation.navigate(routeName);
  }

  return (
    <BrandLayout>
      {signOutReason && (
        <Banner icon={InformationCircleIcon} message={t(`auth.signOutReasons.${signOutReason}`)} />
      )}
      <Button label={t('auth.getStarted')} onPress={() => startSignIn('BirthDate')} />
      <Button
        label={t('auth.haveAccount')}
        variant="secondary"
        onPress={() => startSignIn('EmailSignIn')}
      />
    </BrandLayout>
  );
}
