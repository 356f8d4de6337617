import {FormikProvider} from 'formik';
import EnvelopeIcon from 'react-native-heroicons/outline/esm/EnvelopeIcon.js';
import {object} from 'yup';
import {emailSchema} from '../../../functions/shared/accounts.js';
import SubmitError from '../../components/form/SubmitError.jsx';
import TextField from '../../components/form/TextField.jsx';
import Button from '../../components/ui/Button.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSignUpDraft} from '../../context/signUpDraft.jsx';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {canHaveValidCode, requestSignInCode, signInWithProvider} from '../../services/signIn.js';
import BrandLayout from './BrandLayout.jsx';
import ProviderSignInButton from './ProviderSignInButton.jsx';

const emailFormSchema = object({email: emailSchema});

export default function EmailSignInScreen({navigation}) {
  const platform = usePlatform();
  const [draft, setDraft] = useSignUpDraft();
  const openCodeEntry = email => navigation.navigate('CodeEntry', {email});

  const form = useForm({
    schema: emailFormSchema,
    initialValues: {email: ''},
    async onSubmit({email}) {
      await requestSignInCode(platform.firebase, email);
      openCodeEntry(email);
    },
  });

  function handleCredential({credential, displayName}) {
    setDraft({...draft, displayName});
    return signInWithProvider(platform, credential);
  }

  return (
    <FormikProvider value={form}>
      <BrandLayout hasBackButton>
        <TextField
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          icon={EnvelopeIcon}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
        <SubmitError />
        <Button label={t('auth.sendCode')} isBusy={form.isSubmitting} onPress={form.submitForm} />
        {canHaveValidCode(form.status) && form.isValid && (
          <Button
            label={t('auth.haveCode')}
            variant="secondary"
            onPress={() => openCodeEntry(emailSchema.cast(form.values.email))}
          />
        )}
        <ProviderSignInButton onCredential={handleCredential} />
      </BrandLayout>
    </FormikProvider>
  );
}
