import { createContext, type ReactElement, type RefObject, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '../../theme';

/** A field calls this with its outer view when it gains the focus, and with null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

/** Keeps the focused field in sight when the keyboard shrinks the view, which iOS does not do. */
export function FormScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollOffsetRef = useRef(0);
  const [focusedField, setFocusedField] = useState<View | null>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    focusedField?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + spacing.sm - layout.height);
      if (offset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      // The resize is still animating at the layout event, so iOS would clamp to the old size.
      scrollToOverflowEnabled
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      {...props}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
