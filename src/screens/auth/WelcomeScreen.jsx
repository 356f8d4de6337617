import Button from '../../components/ui/Button.jsx';
import {useSignUpDraft} from '../../context/signUpDraft.jsx';
import {t} from '../../locales/i18n.js';
import BrandLayout from './BrandLayout.jsx';

export default function WelcomeScreen({navigation}) {
  const [, setDraft] = useSignUpDraft();

  function handleSignIn() {
    setDraft({});
    navigation.navigate('EmailSignIn');
  }

  return (
    <BrandLayout>
      <Button label={t('auth.getStarted')} onPress={() => navigation.navigate('BirthDate')} />
      <Button label={t('auth.haveAccount')} variant="secondary" onPress={handleSignIn} />
    </BrandLayout>
  );
}
