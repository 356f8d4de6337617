import {FormikProvider} from 'formik';
import {useCallback, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme.js';
import BackButton from '../ui/BackButton.jsx';
import Button from '../ui/Button.jsx';
import Footer from '../ui/Footer.jsx';
import Header from '../ui/Header.jsx';
import Screen from '../ui/Screen.jsx';
import ScrollContent from '../ui/ScrollContent.jsx';
import {ScrollToErrorContext} from './FieldError.jsx';
import SubmitError from './SubmitError.jsx';

/** Leaves room above an error for its field. */
const ERROR_TOP_OFFSET = 130;

/** A full-screen form with its submit button above the keyboard. `form` comes from `useForm` or `useEditorForm`. */
export default function FormScreen({
  form,
  submitLabel,
  leading = <BackButton isClose />,
  children,
  ...headerProps
}) {
  const scrollRef = useRef(null);
  const handledSubmitCountRef = useRef(0);

  // Each field error calls this in screen order, and the first one of a submission wins.
  const scrollToError = useCallback((errorView, submitCount) => {
    if (handledSubmitCountRef.current !== submitCount) {
      handledSubmitCountRef.current = submitCount;
      errorView.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(y - ERROR_TOP_OFFSET, 0)}),
      );
    }
  }, []);

  return (
    <FormikProvider value={form}>
      <Screen>
        <Header leading={leading} {...headerProps} />
        <ScrollContent
          ref={scrollRef}
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}>
          <ScrollToErrorContext value={scrollToError}>{children}</ScrollToErrorContext>
        </ScrollContent>
        <Footer>
          <SubmitError />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </Footer>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
});
