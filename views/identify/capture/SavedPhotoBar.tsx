import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { PhotoImage } from "@/components/PhotoImage";
import { RowGroup } from "@/components/RowGroup";
import type { StoredPhoto } from "@/utils/photos";

interface SavedPhotoBarProps {
  photo: StoredPhoto;
  onPress: () => void;
}

export function SavedPhotoBar({ photo, onPress }: SavedPhotoBarProps): ReactNode {
  return (
    <RowGroup paddingVertical={0} paddingRight={8} backgroundColor="$inputBackground">
      <ListRow
        title="Use its saved photo"
        description="No need to fetch the stone"
        thumbnail={<PhotoImage photo={photo} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
