import type { ReactNode } from "react";

import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

import { FieldFrame } from "./FieldFrame";

interface PickerButtonProps {
  label: string;
  /** Empty when nothing is chosen. */
  valueText: string;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** The control of a Field whose value is chosen in a sheet or a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder = "Choose",
  icon = "chevron-down",
  isInvalid,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const isClearable = onClear !== undefined && valueText !== "";

  return (
    <FieldFrame isInvalid={isInvalid}>
      <Touchable
        aria-label={`${label}: ${valueText || placeholder}`}
        onPress={onPress}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap={8}
        padding={12}
      >
        <Text flex={1} secondary={valueText === ""}>
          {valueText || placeholder}
        </Text>
        {!isClearable && <Icon name={icon} size={18} colour="$textSecondary" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          label={`Clear ${label.toLowerCase()}`}
          variant="plain"
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}
