import {useCallback, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme.js';
import ScrollContent from '../ui/ScrollContent.jsx';
import {ScrollToErrorContext} from './FieldError.jsx';
import {ScrollToInputContext} from './FieldInput.jsx';

/** Leaves room above an error for its field. */
const ERROR_TOP_OFFSET = 130;

/** The scrolling fields of a form. It scrolls to the first error, and keeps the focused input above the keyboard. */
export default function FormContent({children}) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: Infinity});
  const focusedInputRef = useRef(null);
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

  // iOS scrolls to a single-line input by itself, but leaves a multiline one behind the keyboard.
  const scrollToInput = useCallback(input => {
    if (!input?.isFocused()) {
      return;
    }
    focusedInputRef.current = input;
    input.measureLayout(scrollRef.current.getInnerViewRef(), (x, y, width, height) => {
      const minOffset = y + height - viewportRef.current.height;
      if (viewportRef.current.offset < minOffset) {
        scrollRef.current?.scrollTo({y: minOffset});
      }
    });
  }, []);

  function handleLayout({nativeEvent: {layout}}) {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) {
      scrollToInput(focusedInputRef.current);
    }
  }

  function handleScroll({nativeEvent}) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollContent
      ref={scrollRef}
      testID="form-content"
      keyboardDismissMode="interactive"
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
      onScroll={handleScroll}>
      <ScrollToErrorContext value={scrollToError}>
        <ScrollToInputContext value={scrollToInput}>{children}</ScrollToInputContext>
      </ScrollToErrorContext>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
});
