import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export const BUTTON_COLOURS = {
  primary: { fill: "$primary", content: "$text" },
  secondary: { fill: "$secondary", content: "$text" },
  neutral: { fill: "$inputBackground", content: "$text" },
  surface: { fill: "$surface", content: "$text" },
  warm: { fill: "$warningBackground", content: "$text" },
  danger: { fill: "$dangerBackground", content: "$dangerText" },
  overlay: { fill: "$scrim", content: "$mediaText" },
  media: { fill: "$mediaControl", content: "$mediaText" },
  plain: { fill: "transparent", content: "$text" },
} as const;

export type ButtonVariant = keyof typeof BUTTON_COLOURS;

type ButtonProps = TouchableProps & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = "primary",
  icon,
  isLoading = false,
  disabled,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { fill, content } = BUTTON_COLOURS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={8}
      minHeight="$control"
      paddingHorizontal={16}
      paddingVertical={10}
      borderRadius="$control"
      backgroundColor={fill}
      {...touchableProps}
    >
      {isLoading && <Spinner colour={content} />}
      {icon && !isLoading && <Icon name={icon} size={18} colour={content} />}
      <Text bold color={content} flexShrink={1} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}
