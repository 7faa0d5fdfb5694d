import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/measures';

interface ScrollerProps {
  contentContainerStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scroll view for whatever may hold a field: taps work with the keyboard open, and the field stays in view. */
export function Scroller({ contentContainerStyle, children }: ScrollerProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const focusedField = useRef<unknown>(null);

  // The keyboard shrinks this view, and iOS does not follow a field of several lines by itself.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      const content = scrollView.current?.getNativeScrollRef();
      if (!field || !content || field !== focusedField.current) return;
      field.measureLayout(content, (_left, top, _width, height) => {
        const y = Math.min(top, top + height + spacing.xl - viewport.current.height);
        if (y > viewport.current.top) scrollView.current?.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      onFocus={({ target }) => (focusedField.current = target)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
    >
      {children}
    </ScrollView>
  );
}
