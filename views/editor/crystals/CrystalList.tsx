import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "tamagui";

import { CONTENT_ROW_GAP, ContentRow } from "../lists/ContentRow";
import { EmptyList } from "../lists/EmptyList";

import { CrystalImage } from "@/components/CrystalImage";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useCrystals } from "@/hooks/crystals";
import { useBottomInset } from "@/hooks/useBottomInset";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { createNameSearch } from "@/utils/search";

const SCOPES = [
  { value: "all", label: "All entries" },
  { value: "unidentifiable", label: "Not identifiable yet" },
] as const;

export function CrystalList({ search }: { search: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const query = useCrystals();
  const refreshProps = usePullToRefresh(query.refetch);
  const [scope, setScope] = useState<"all" | "unidentifiable">("all");
  const searchCrystals = useMemo(
    () => createNameSearch(query.data ?? [], ({ name, aliases }) => [name, ...aliases]),
    [query.data],
  );
  const crystals = searchCrystals(search ?? "").filter(
    ({ identifiable }) => scope === "all" || !identifiable,
  );
  const emptyState =
    scope === "unidentifiable" && !search ? (
      <EmptyState
        icon="checkmark-done"
        title="Every entry is identifiable"
        message="A new entry stays here until it has enough reference photos."
      />
    ) : (
      <EmptyList pluralNoun="entries" search={search} />
    );

  return (
    <>
      <View paddingHorizontal="$screen" paddingBottom={8}>
        <SegmentedControl options={SCOPES} value={scope} onChange={setScope} />
      </View>
      <QueryView query={query}>
        {() => (
          <FlashList
            // New criteria start at the top.
            key={`${scope}:${search}`}
            {...refreshProps}
            data={crystals}
            keyExtractor={({ id }) => id}
            renderItem={({ item: crystal }) => (
              <View paddingBottom={CONTENT_ROW_GAP}>
                <ContentRow
                  title={crystal.name}
                  description={crystal.summary}
                  thumbnail={<CrystalImage crystal={crystal} />}
                  onPress={() =>
                    navigation.navigate("EditorCrystalForm", { crystalId: crystal.id })
                  }
                />
              </View>
            )}
            ListEmptyComponent={emptyState}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{
              flexGrow: 1,
              paddingHorizontal: SCREEN_MARGIN,
              paddingBottom: SCREEN_MARGIN + bottomInset,
            }}
          />
        )}
      </QueryView>
    </>
  );
}
