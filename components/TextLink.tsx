import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type TextLinkProps = TouchableProps & { label: string; icon?: IconName };

export function TextLink({ label, icon, ...touchableProps }: TextLinkProps): ReactNode {
  return (
    <Touchable
      role="link"
      aria-label={label}
      flexDirection="row"
      alignItems="center"
      gap={4}
      minWidth="$touch"
      minHeight="$touch"
      {...touchableProps}
    >
      <Text variant="small" color="$link" flexShrink={1}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} colour="$link" />}
    </Touchable>
  );
}
