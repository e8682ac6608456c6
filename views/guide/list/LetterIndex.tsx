import * as Haptics from "expo-haptics";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View as NativeView } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { View } from "tamagui";

import type { GuideSection } from "./guideSections";

import { Text } from "@/components/Text";
import { MIN_TOUCH_SIZE } from "@/constants/layout";

/** The width that rows leave clear. The touch area is wider. */
export const LETTER_INDEX_WIDTH = 32;
/** On a short screen the letters shrink from this height to share what there is. */
const MAX_LETTER_HEIGHT = 19;
const PREVIEW_SIZE = 56;

interface LetterIndexProps {
  sections: readonly GuideSection[];
  onSelect: (section: GuideSection) => void;
}

/** The alphabet at a list's trailing edge. Tap or drag it; screen readers adjust it like a slider. */
export function LetterIndex({ sections, onSelect }: LetterIndexProps): ReactNode {
  const [height, setHeight] = useState(sections.length * MAX_LETTER_HEIGHT);
  const [isDragging, setIsDragging] = useState(false);
  // Each new object scrolls the list, so the same letter can be chosen twice in a row.
  const [selection, setSelection] = useState<{ index: number } | null>(null);
  const selectedIndex = selection?.index ?? 0;

  const reportSelection = useEffectEvent((index: number) => {
    const section = sections[index];
    if (!section) return;
    void Haptics.selectionAsync();
    onSelect(section);
  });

  // A fast drag crosses several letters between renders, and only the last needs a scroll.
  useEffect(() => {
    if (selection) reportSelection(selection.index);
  }, [selection]);

  function clampIndex(index: number): number {
    return clamp(index, 0, sections.length - 1);
  }

  function getIndexAt(y: number): number {
    return clampIndex(Math.floor((y / height) * sections.length));
  }

  const dragGesture = Gesture.Pan()
    .withTestId("letter-index-drag")
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ y }) => {
      setIsDragging(true);
      setSelection({ index: getIndexAt(y) });
    })
    .onUpdate(({ y }) => {
      const index = getIndexAt(y);
      setSelection((previous) => (previous?.index === index ? previous : { index }));
    })
    .onFinalize(() => setIsDragging(false));

  return (
    <NativeView style={styles.container}>
      <GestureDetector gesture={dragGesture}>
        <NativeView
          accessible
          // On iOS, role="slider" does not set the trait that lets VoiceOver adjust it.
          accessibilityRole="adjustable"
          aria-label="Jump to letter"
          aria-valuetext={sections[selectedIndex]?.letter}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            setSelection({
              index: clampIndex(selectedIndex + (actionName === "increment" ? 1 : -1)),
            })
          }
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[styles.letters, { maxHeight: sections.length * MAX_LETTER_HEIGHT }]}
        >
          {sections.map(({ letter }, index) => (
            <View
              key={letter}
              flex={1}
              minHeight={0}
              width={LETTER_INDEX_WIDTH}
              justifyContent="center"
            >
              <Text
                bold
                allowFontScaling={false}
                color="$link"
                fontSize={11}
                lineHeight={12}
                textAlign="center"
              >
                {letter}
              </Text>
              {isDragging && index === selectedIndex && <LetterPreview letter={letter} />}
            </View>
          ))}
        </NativeView>
      </GestureDetector>
    </NativeView>
  );
}

/** Repeats the letter that the finger hides. */
function LetterPreview({ letter }: { letter: string }): ReactNode {
  return (
    <View
      position="absolute"
      top="50%"
      right={2 * MIN_TOUCH_SIZE}
      marginTop={-PREVIEW_SIZE / 2}
      width={PREVIEW_SIZE}
      height={PREVIEW_SIZE}
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor="$primary"
    >
      <Text variant="pageTitle" allowFontScaling={false} textAlign="center">
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 6,
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  letters: { flex: 1, width: MIN_TOUCH_SIZE, alignItems: "flex-end" },
});
