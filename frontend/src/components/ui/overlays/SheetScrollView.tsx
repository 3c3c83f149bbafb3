import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

// The sheet reports a layout on every frame while it resizes, and resets a scroll made meanwhile.
const LAYOUT_DEBOUNCE_MS = 100;

interface SheetScrollViewProps {
  /** The height at the bottom of the viewport that the footer or the safe area covers. */
  bottomInset: number;
  children: ReactNode;
}

/** Keeps the focused field visible. A tall sheet shrinks above the keyboard but does not scroll. */
export function SheetScrollView({ bottomInset, children }: SheetScrollViewProps): ReactNode {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleScroll = useCallback(() => {
    function scrollToFocusedField(): void {
      if (!Keyboard.isVisible() || !contentRef.current) return;
      const field = TextInput.State.currentlyFocusedInput();
      field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        // A field that is taller than the viewport keeps its top edge visible.
        const y = Math.min(top, top + height + bottomInset - viewportRef.current.height);
        if (y > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y });
      });
    }
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(scrollToFocusedField, LAYOUT_DEBOUNCE_MS);
  }, [bottomInset]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scheduleScroll);
    return () => subscription.remove();
  }, [scheduleScroll]);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scheduleScroll();
      }}
    >
      <View ref={contentRef} onFocus={scheduleScroll} style={{ paddingBottom: bottomInset }}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
