import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { ChipsField } from "../fields/ChipsField";
import { UrlField } from "../fields/UrlField";

import type { VendorControl } from "./vendorContent";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { DateField } from "@/components/form/DateField";
import { TextField } from "@/components/form/TextField";
import { VERIFICATION_LABELS } from "@/constants/vendorLabels";
import { toCalendarDate } from "@/utils/dates";

interface ClaimFieldsProps {
  control: VendorControl;
  index: number;
  /** The saved review date, if the server says that the claim is due for review. */
  overdueDate: string | undefined;
}

export function ClaimFields({ control, index, overdueDate }: ClaimFieldsProps): ReactNode {
  const {
    field: { value: reviewedOn, onChange: setReviewedOn },
  } = useController({ control, name: `claims.${index}.reviewedOn` });

  return (
    <>
      <TextField
        control={control}
        name={`claims.${index}.statement`}
        label="Evidence"
        placeholder="What the source says, in your own words"
        multiline
      />
      <UrlField control={control} name={`claims.${index}.sourceUrl`} label="Source link" />
      <ChipsField
        control={control}
        name={`claims.${index}.verification`}
        label="Who says so"
        optionLabels={VERIFICATION_LABELS}
      />
      <DateField
        control={control}
        name={`claims.${index}.reviewedOn`}
        label="Last reviewed"
        maximumDate={new Date()}
      />
      {overdueDate !== undefined && reviewedOn === overdueDate && (
        <>
          <Notice
            icon="time-outline"
            message="That's over a year ago. Check that the source still says this."
          />
          <Button
            label="Mark as reviewed"
            icon="checkmark"
            variant="warm"
            onPress={() => setReviewedOn(toCalendarDate(new Date()))}
          />
        </>
      )}
    </>
  );
}
