import type { ReactNode } from "react";

import { Touchable, type TouchableProps } from "./Touchable";

/** A Card that can be pressed. Its children form a row. */
export function TouchableCard(props: TouchableProps): ReactNode {
  return (
    <Touchable
      flexDirection="row"
      gap={12}
      padding={14}
      borderRadius="$card"
      backgroundColor="$surface"
      {...props}
    />
  );
}
