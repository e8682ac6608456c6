import { type ReactNode, useMemo, useState } from "react";
import { FlatList } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { YStack } from "tamagui";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { SearchField } from "./SearchField";
import { SHEET_SCROLL_PROPS } from "./SheetScrollView";
import { Text } from "./Text";

import { createNameSearch, normaliseSearchText } from "@/utils/search";

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** Other names that the search finds the option by. */
  aliases?: readonly string[];
  description?: string;
  thumbnail?: ReactNode;
}

export interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  /** Adds a search field. */
  searchPlaceholder?: string;
  /** Offers search text that names no option as a new one. */
  onCreate?: (label: string) => void;
  createVerb?: string;
  /** Replaces "Nothing matches", for example while the options load. */
  emptyContent?: ReactNode;
}

/** The content of a SelectSheet. */
export function OptionList<Value>({
  options,
  selectedValues,
  onSelect,
  searchPlaceholder,
  onCreate,
  createVerb = "Create",
  emptyContent,
}: OptionListProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState("");
  const keyboardHeight = useKeyboardState((state) => state.height);
  const searchOptions = useMemo(
    () => createNameSearch(options, ({ label, aliases = [] }) => [label, ...aliases]),
    [options],
  );

  const matches = searchOptions(searchText);
  const newLabel = searchText.trim();
  const isNewLabel =
    newLabel !== "" &&
    !matches.some(({ label }) => normaliseSearchText(label) === normaliseSearchText(newLabel));

  return (
    <>
      {searchPlaceholder !== undefined && (
        <YStack gap={8} paddingHorizontal="$screen" paddingBottom={8}>
          <SearchField
            value={searchText}
            placeholder={searchPlaceholder}
            onChangeText={setSearchText}
          />
          {onCreate && isNewLabel && (
            <Button
              variant="secondary"
              icon="add"
              label={`${createVerb} “${newLabel}”`}
              onPress={() => onCreate(newLabel)}
            />
          )}
        </YStack>
      )}
      <FlatList
        {...SHEET_SCROLL_PROPS}
        data={matches}
        keyExtractor={({ value }) => String(value)}
        initialNumToRender={15}
        renderItem={({ item: option }) => (
          <OptionRow
            option={option}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onSelect(option.value)}
          />
        )}
        ListEmptyComponent={
          <YStack padding="$screen">
            {emptyContent ?? (
              <Text secondary textAlign="center">
                {newLabel === "" ? "Nothing to choose from yet." : "Nothing matches that search."}
              </Text>
            )}
          </YStack>
        }
        ListFooterComponent={<YStack height={keyboardHeight} />}
      />
    </>
  );
}

interface OptionRowProps {
  option: SelectOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role="option"
      aria-selected={isSelected}
      title={option.label}
      titleAccessory={isSelected && <Icon name="checkmark" size={16} colour="$selectedBorder" />}
      description={option.description}
      thumbnail={option.thumbnail}
      onPress={onPress}
      paddingHorizontal="$screen"
      backgroundColor={isSelected ? "$selectedBackground" : "transparent"}
    />
  );
}
