import { type ReactNode, useState } from "react";
import { View } from "tamagui";

import { IconButton } from "@/components/IconButton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { StackHeader } from "@/components/StackHeader";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

interface ContentListScreenProps {
  title: string;
  searchPlaceholder: string;
  addAction?: { label: string; onPress: () => void };
  /** Renders the rows that match `search`, which is undefined while the search field is blank. */
  children: (search: string | undefined) => ReactNode;
}

export function ContentListScreen({
  title,
  searchPlaceholder,
  addAction,
  children,
}: ContentListScreenProps): ReactNode {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());

  return (
    <Screen>
      <StackHeader title={title}>
        {addAction && <IconButton {...addAction} icon="add" variant="primary" />}
      </StackHeader>
      <View gap={8} paddingHorizontal="$screen" paddingBottom={8}>
        <SearchField
          value={searchText}
          placeholder={searchPlaceholder}
          onChangeText={setSearchText}
        />
        <OfflineBanner detail="Editing needs a connection." />
      </View>
      {children(search || undefined)}
    </Screen>
  );
}
