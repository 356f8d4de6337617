import {FormikProvider} from 'formik';
import BackButton from '../ui/BackButton.jsx';
import Button from '../ui/Button.jsx';
import Footer from '../ui/Footer.jsx';
import Header from '../ui/Header.jsx';
import Screen from '../ui/Screen.jsx';
import FormContent from './FormContent.jsx';
import SubmitError from './SubmitError.jsx';

/**
 * A full-screen form with its submit button above the keyboard. `form` comes from `useForm` or `useEditorForm`, and the
 * element `status` stays in view above the button.
 */
export default function FormScreen({
  form,
  status,
  submitLabel,
  leading = <BackButton isClose />,
  children,
  ...headerProps
}) {
  return (
    <FormikProvider value={form}>
      <Screen>
        <Header leading={leading} {...headerProps} />
        <FormContent>{children}</FormContent>
        <Footer>
          {status}
          <SubmitError />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </Footer>
      </Screen>
    </FormikProvider>
  );
}
