import { createContext, type ReactNode, useRef, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { ScreenFooter } from "./ScreenFooter";

import { SCREEN_MARGIN } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useBottomInset";

/** Space under the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 48;

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScreenBodyProps extends Pick<ScrollViewProps, "refreshControl"> {
  /** Stays at the bottom of the screen, and rises with the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolling content within the screen margins, which keeps the focused field above the keyboard. */
export function ScreenBody({ footer, refreshControl, children }: ScreenBodyProps): ReactNode {
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: top - SCREEN_MARGIN });
    });
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        // On iOS, number pads and multiline fields have no key that closes the keyboard.
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          ref={contentRef}
          style={{
            flexGrow: 1,
            gap: 12,
            paddingHorizontal: SCREEN_MARGIN,
            paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset),
          }}
        >
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}
