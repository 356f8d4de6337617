import {FormikProvider} from 'formik';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme.js';
import BackButton from '../ui/BackButton.jsx';
import Button from '../ui/Button.jsx';
import Footer from '../ui/Footer.jsx';
import Header from '../ui/Header.jsx';
import Screen from '../ui/Screen.jsx';
import ScrollContent from '../ui/ScrollContent.jsx';
import SubmitError from './SubmitError.jsx';

/** A full-screen form with its submit button above the keyboard. `form` comes from `useForm` or `useEditorForm`. */
export default function FormScreen({
  form,
  submitLabel,
  leading = <BackButton isClose />,
  children,
  ...headerProps
}) {
  const scrollRef = useRef(null);

  async function handleSubmit() {
    form.submitForm();
    const errors = await form.validateForm();
    // The first field can be scrolled out of view, which would hide its error.
    if (errors.title || errors.name) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }

  return (
    <FormikProvider value={form}>
      <Screen>
        <Header leading={leading} {...headerProps} />
        <ScrollContent
          ref={scrollRef}
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollContent>
        <Footer>
          <SubmitError />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={handleSubmit} />
        </Footer>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
});
