import type { ReactNode } from "react";

import { ChipsField } from "../fields/ChipsField";
import { FieldCard } from "../fields/FieldCard";
import { SwitchField } from "../fields/SwitchField";
import { UrlField } from "../fields/UrlField";
import { ContentFormScreen } from "../saveFlow/ContentFormScreen";

import { CoordinatesField } from "./CoordinatesField";
import { LISTING_CONTENT, LABELS } from "./listingContent";

import { getListing } from "@/api/generated";
import { Notice } from "@/components/Notice";
import { TextField } from "@/components/form/TextField";
import { LISTING_TYPE_LABELS } from "@/constants/listingLabels";
import type { ScreenProps } from "@/constants/routes";

export function ListingFormScreen({ route }: ScreenProps<"EditorListingForm">): ReactNode {
  const { listingId: id } = route.params;

  return (
    <ContentFormScreen
      title={id ? "Edit listing" : "New listing"}
      contentType={LISTING_CONTENT}
      fetchRow={async () => (id ? (await getListing({ path: { id } })).data : null)}
    >
      {(control, listing) => (
        <>
          <FieldCard>
            <TextField control={control} name="name" label={LABELS.name} autoCapitalize="words" />
            <ChipsField
              control={control}
              name="type"
              label={LABELS.type}
              optionLabels={LISTING_TYPE_LABELS}
            />
            <TextField control={control} name="description" label={LABELS.description} multiline />
          </FieldCard>
          <FieldCard>
            <TextField control={control} name="addressText" label={LABELS.addressText} />
            <CoordinatesField control={control} />
          </FieldCard>
          <FieldCard>
            <TextField control={control} name="hours" label={LABELS.hours} multiline />
            <UrlField control={control} name="websiteUrl" label={LABELS.websiteUrl} />
            <SwitchField
              control={control}
              name="active"
              label={LABELS.active}
              hint="Only active listings appear in the directory."
            />
          </FieldCard>
          {listing?.attribution ? (
            <Notice message={`Imported data: ${listing.attribution}`} />
          ) : null}
        </>
      )}
    </ContentFormScreen>
  );
}
