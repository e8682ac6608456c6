import type { ReactNode } from "react";
import { Circle, View } from "tamagui";

import type { ListingType } from "@/api/generated";
import { Text } from "@/components/Text";
import { ListingIcon } from "@/components/directory/ListingIcon";

const SIZE = 132;
const PIN_SIZE = 30;
/** From the centre to the pin, which stays clear of the letters. */
const NEEDLE_LENGTH = 32;
const LETTER_OFFSET = SIZE / 2 - 11;
const LETTERS = [
  { letter: "N", y: -LETTER_OFFSET },
  { letter: "E", x: LETTER_OFFSET },
  { letter: "S", y: LETTER_OFFSET },
  { letter: "W", x: -LETTER_OFFSET },
];

interface CompassProps {
  /** Degrees clockwise from north. */
  bearing: number;
  type: ListingType;
}

/** Decorative: the text beside it gives the direction. */
export function Compass({ bearing, type }: CompassProps): ReactNode {
  return (
    <Circle aria-hidden size={SIZE} backgroundColor="$surface">
      {LETTERS.map(({ letter, ...offset }) => (
        <View key={letter} position="absolute" {...offset}>
          <Text bold secondary allowFontScaling={false} fontSize={10}>
            {letter}
          </Text>
        </View>
      ))}
      <Circle
        size={NEEDLE_LENGTH * 2}
        borderWidth={1}
        borderColor="$border"
        rotate={`${bearing}deg`}
      >
        <View
          position="absolute"
          top={0}
          width={2}
          height={NEEDLE_LENGTH}
          backgroundColor="$text"
        />
        <Circle size={10} backgroundColor="$text" />
        <View position="absolute" top={-PIN_SIZE / 2} rotate={`${-bearing}deg`}>
          <ListingIcon type={type} size={PIN_SIZE} />
        </View>
      </Circle>
    </Circle>
  );
}
