import type { ReactNode } from "react";

import { BUTTON_COLOURS, type ButtonVariant } from "./Button";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Touchable, type TouchableProps } from "./Touchable";

type IconButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
  circleSize?: number;
};

export function IconButton({
  icon,
  label,
  variant = "neutral",
  circleSize,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { fill, content } = BUTTON_COLOURS[variant];

  return (
    <Touchable
      aria-label={label}
      width="$touch"
      height="$touch"
      alignItems="center"
      justifyContent="center"
      {...touchableProps}
    >
      <IconCircle icon={icon} size={circleSize} fill={fill} colour={content} />
    </Touchable>
  );
}
