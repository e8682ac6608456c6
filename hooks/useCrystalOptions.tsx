import { useMemo } from "react";

import { useCrystals } from "./crystals";

import { CrystalImage } from "@/components/CrystalImage";
import { ErrorState } from "@/components/ErrorState";
import { ListSkeleton } from "@/components/ListSkeleton";
import type { OptionListProps } from "@/components/OptionList";

type CrystalOptions = Pick<
  OptionListProps<string>,
  "options" | "searchPlaceholder" | "emptyContent"
>;

/** Props that make a SelectSheet or a SelectField choose a crystal ID from the guide. */
export function useCrystalOptions(): CrystalOptions {
  const { data: crystals, error, refetch } = useCrystals();
  const options = useMemo(
    () =>
      (crystals ?? []).map((crystal) => ({
        value: crystal.id,
        label: crystal.name,
        aliases: crystal.aliases,
        description: crystal.summary,
        thumbnail: <CrystalImage crystal={crystal} />,
      })),
    [crystals],
  );
  const fallbackContent = error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;

  return {
    options,
    searchPlaceholder: "Search crystals",
    emptyContent: crystals ? undefined : fallbackContent,
  };
}
