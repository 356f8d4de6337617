import {FormikProvider} from 'formik';
import {object, string} from 'yup';
import TextField from '../../components/form/TextField.jsx';
import Button from '../../components/ui/Button.jsx';
import Footer from '../../components/ui/Footer.jsx';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';

const wordFormSchema = object({
  word: string().test(
    'confirmation-word',
    'account.wordMismatch',
    (word = '') => word.trim().toUpperCase() === t('account.confirmationWord'),
  ),
});

export default function ConfirmationWordForm({onConfirmed}) {
  const form = useForm({schema: wordFormSchema, initialValues: {word: ''}, onSubmit: onConfirmed});
  return (
    <FormikProvider value={form}>
      <Footer>
        <TextField
          name="word"
          label={t('account.wordLabel')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={form.submitForm}
        />
        <Button variant="danger" label={t('common.continue')} onPress={form.submitForm} />
      </Footer>
    </FormikProvider>
  );
}
