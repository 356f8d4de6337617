import {FormikProvider} from 'formik';
import {StyleSheet} from 'react-native';
import {object} from 'yup';
import {signInCodeSchema} from '../../../functions/shared/accounts.js';
import {SIGN_IN_CODE_LENGTH} from '../../../functions/shared/limits.js';
import FieldError from '../../components/form/FieldError.jsx';
import SubmitError from '../../components/form/SubmitError.jsx';
import Button from '../../components/ui/Button.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import Text from '../../components/ui/Text.jsx';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import {getErrorReason} from '../../utils/errors.js';
import CodeField from './CodeField.jsx';
import ResendCodeButton from './ResendCodeButton.jsx';

const codeFormSchema = object({code: signInCodeSchema});

/** Takes the code that was just sent to `email`, and submits it when the last digit is entered. */
export default function CodeForm({email, displayedEmail = email, onSubmit}) {
  const form = useForm({
    schema: codeFormSchema,
    initialValues: {code: ''},
    onSubmit: ({code}) => onSubmit(code),
  });

  async function handleChange(code) {
    if (code === form.values.code || form.isSubmitting) {
      return;
    }
    form.setStatus(undefined);
    await form.setFieldValue('code', code, false);
    if (code.length === SIGN_IN_CODE_LENGTH) {
      await form.submitForm();
    }
  }

  return (
    <FormikProvider value={form}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Text>
          {t('auth.codeSentTo')} <Text variant="bodyStrong">{displayedEmail}</Text>.{' '}
          {t('auth.codeValidity')}
        </Text>
        <CodeField
          value={form.values.code}
          isInvalid={Boolean(form.status) && getErrorReason(form.status).startsWith('code-')}
          onChange={handleChange}
        />
        <FieldError name="code" />
        <SubmitError />
        <Button label={t('common.continue')} isBusy={form.isSubmitting} onPress={form.submitForm} />
        <ResendCodeButton email={email} onSent={() => form.resetForm()} />
      </ScrollContent>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.xl, paddingHorizontal: 20},
});
