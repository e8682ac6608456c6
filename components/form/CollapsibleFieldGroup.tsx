import { type ReactNode, useState } from "react";
import { type FieldValues, type Path, useFormState } from "react-hook-form";
import { YStack } from "tamagui";

import { Card } from "../Card";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

import type { ControlledFieldProps } from "./Field";

interface CollapsibleFieldGroupProps<Values extends FieldValues> {
  control: ControlledFieldProps<Values, unknown>["control"];
  /** The top-level fields that `children` edit. */
  names: readonly Path<Values>[];
  icon: IconName;
  title: string;
  description: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** A card of fields that stays collapsed until it is pressed or one of them has an error. */
export function CollapsibleFieldGroup<Values extends FieldValues>({
  control,
  names,
  icon,
  title,
  description,
  isInitiallyExpanded = false,
  children,
}: CollapsibleFieldGroupProps<Values>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { errors } = useFormState({ control, name: names });

  if (!isExpanded && names.some((name) => name in errors)) setIsExpanded(true);

  return (
    <Card gap={12}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        flexDirection="row"
        alignItems="center"
        gap={12}
        minHeight="$touch"
      >
        <Icon name={icon} />
        <YStack flex={1}>
          <Text bold>{title}</Text>
          <Text variant="small" secondary>
            {description}
          </Text>
        </YStack>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} colour="$textSecondary" />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}
