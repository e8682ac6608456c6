import type { ReactNode } from "react";

import type { CollectionItem, Photo } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { ListSkeleton } from "@/components/ListSkeleton";
import { PhotoImage } from "@/components/PhotoImage";
import { SelectSheet } from "@/components/SelectSheet";
import type { SheetProps } from "@/components/Sheet";
import { formatCatalogueNumber, getItemName } from "@/components/items/itemNames";
import { useCrystalsById } from "@/hooks/crystals";
import { useItems } from "@/hooks/items";

interface CollectionPhotoSheetProps extends Omit<SheetProps, "title"> {
  onPick: (choice: { photo: Photo; item: CollectionItem }) => void;
}

export function CollectionPhotoSheet({
  onPick,
  ...sheetProps
}: CollectionPhotoSheetProps): ReactNode {
  const { data: items = [], isPending, error, refetch } = useItems();
  const crystalsById = useCrystalsById();

  const options = items.flatMap((item) =>
    item.photos.map((photo, index) => ({
      item,
      photo,
      value: `${item.id}/${photo.id}`,
      label: getItemName(item, crystalsById.get(item.crystalId)),
      description: `${formatCatalogueNumber(item)} · Photo ${index + 1} of ${item.photos.length}`,
      thumbnail: <PhotoImage photo={photo} />,
    })),
  );

  function pickOption(value: string): void {
    const option = options.find((candidate) => candidate.value === value);
    if (option) onPick(option);
  }

  function renderEmptyContent(): ReactNode {
    if (isPending) return <ListSkeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="images-outline"
        title="No photos in your collection yet"
        message="You can still share one from your camera or gallery."
      />
    );
  }

  return (
    <SelectSheet
      {...sheetProps}
      title="Your collection"
      searchPlaceholder="Search stones"
      options={options}
      selectedValues={[]}
      onSelect={pickOption}
      emptyContent={options.length === 0 ? renderEmptyContent() : undefined}
    />
  );
}
