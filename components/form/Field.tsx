import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { View } from "react-native";
import { XStack } from "tamagui";

import { ScrollToViewContext } from "../ScreenBody";
import { Text } from "../Text";

import { useAnnouncement } from "@/hooks/useAnnouncement";

/** The props of a component that edits one form value of type `Value`. */
export interface ControlledFieldProps<Values extends FieldValues, Value> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Control is invariant in the schema's output, which no field reads
  control: Control<Values, unknown, any>;
  name: FieldPathByValue<Values, Value | undefined>;
  label: string;
  hint?: string;
}

interface FieldProps {
  /** The controller's `field.ref`, through which the form scrolls to its first error. */
  ref?: Ref<{ focus: () => void }>;
  label: string;
  hint?: string;
  counter?: string;
  errorMessage?: string;
  onFocusRequest?: () => void;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({
  ref,
  label,
  hint,
  counter,
  errorMessage,
  onFocusRequest,
  children,
}: FieldProps): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  useImperativeHandle(ref, () => ({
    focus: () => {
      if (viewRef.current) scrollToView?.(viewRef.current);
      onFocusRequest?.();
    },
  }));

  const note = errorMessage ?? hint;

  return (
    <View ref={viewRef} style={{ gap: 5 }}>
      <XStack gap={8}>
        <Text variant="small" secondary flex={1}>
          {label}
        </Text>
        {counter ? (
          <Text variant="small" secondary>
            {counter}
          </Text>
        ) : null}
      </XStack>
      {children}
      {note ? (
        <Text variant="small" color={errorMessage ? "$dangerText" : "$textSecondary"}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
