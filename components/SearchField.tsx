import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <XStack
      alignItems="center"
      minHeight="$touch"
      paddingLeft={12}
      borderRadius="$control"
      backgroundColor="$inputBackground"
    >
      <Icon name="search" size={18} colour="$textSecondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText("")}
        />
      )}
    </XStack>
  );
}
