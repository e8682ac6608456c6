import type { ReactNode } from "react";

import { ChipsField } from "../fields/ChipsField";
import { FieldCard } from "../fields/FieldCard";
import { UrlField } from "../fields/UrlField";
import { ContentFormScreen } from "../saveFlow/ContentFormScreen";

import { ClaimsField } from "./ClaimsField";
import { LinkedCrystalsField } from "./LinkedCrystalsField";
import { VENDOR_CONTENT, LABELS } from "./vendorContent";

import { getVendor } from "@/api/generated";
import { TextField } from "@/components/form/TextField";
import type { ScreenProps } from "@/constants/routes";
import { VENDOR_KIND_LABELS } from "@/constants/vendorLabels";

export function VendorFormScreen({ route }: ScreenProps<"EditorVendorForm">): ReactNode {
  const { vendorId: id } = route.params;

  return (
    <ContentFormScreen
      title={id ? "Edit vendor" : "New vendor"}
      contentType={VENDOR_CONTENT}
      fetchRow={async () => (id ? (await getVendor({ path: { id } })).data : null)}
    >
      {(control, vendor) => (
        <>
          <FieldCard>
            <TextField control={control} name="name" label={LABELS.name} autoCapitalize="words" />
            <ChipsField
              control={control}
              name="kind"
              label={LABELS.kind}
              optionLabels={VENDOR_KIND_LABELS}
            />
            <TextField
              control={control}
              name="summary"
              label={LABELS.summary}
              placeholder="A few words for the list"
            />
            <TextField control={control} name="description" label={LABELS.description} multiline />
            <UrlField control={control} name="websiteUrl" label={LABELS.websiteUrl} />
          </FieldCard>
          <FieldCard>
            <ClaimsField control={control} savedClaims={vendor?.claims ?? []} />
          </FieldCard>
          <FieldCard>
            <LinkedCrystalsField control={control} />
          </FieldCard>
        </>
      )}
    </ContentFormScreen>
  );
}
