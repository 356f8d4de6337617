import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSignUpDraft} from '../../context/signUpDraft.jsx';
import {t} from '../../locales/i18n.js';
import {signInWithCode} from '../../services/signIn.js';
import {getErrorReason} from '../../utils/errors.js';
import CodeForm from './CodeForm.jsx';

export default function CodeEntryScreen({navigation, route}) {
  const {email} = route.params;
  const platform = usePlatform();
  const {timeZone} = useRegion();
  const [{birthDate}] = useSignUpDraft();

  async function handleSubmit(code) {
    try {
      await signInWithCode(platform, {email, code, birthDate, timeZone});
    } catch (error) {
      if (getErrorReason(error) !== 'birth-date-required') {
        throw error;
      }
      navigation.navigate('BirthDate', {email, code});
    }
  }

  return (
    <Screen>
      <Header title={t('auth.codeTitle')} leading={<BackButton />} />
      <CodeForm email={email} onSubmit={handleSubmit} />
    </Screen>
  );
}
