import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { XStack } from "tamagui";

import { AddButton } from "../fields/AddButton";
import { RemovableRow } from "../fields/RemovableRow";
import { RowListField } from "../fields/RowListField";

import { ClaimFields } from "./ClaimFields";
import { LABELS, type VendorControl } from "./vendorContent";

import type { Practice, VendorClaim } from "@/api/generated";
import { PRACTICE_ICONS, PRACTICE_LABELS, PRACTICES } from "@/constants/vendorLabels";
import { toCalendarDate } from "@/utils/dates";

interface ClaimsFieldProps {
  control: VendorControl;
  savedClaims: VendorClaim[];
}

export function ClaimsField({ control, savedClaims }: ClaimsFieldProps): ReactNode {
  const { fields: claims, append, remove } = useFieldArray({ control, name: "claims" });
  const overdueClaims = savedClaims.filter(({ isReviewDue }) => isReviewDue);
  const unclaimedPractices = PRACTICES.filter(
    (practice) => !claims.some((claim) => claim.practice === practice),
  );

  function addClaim(practice: Practice): void {
    const reviewedOn = toCalendarDate(new Date());
    append(
      { practice, statement: "", sourceUrl: "", verification: "self_declared", reviewedOn },
      { focusName: `claims.${claims.length}.statement` },
    );
  }

  return (
    <RowListField
      control={control}
      name="claims"
      label={LABELS.claims}
      hint="Each badge needs evidence that collectors can read for themselves."
    >
      {claims.map(({ id, practice }, index) => (
        <RemovableRow
          key={id}
          icon={PRACTICE_ICONS[practice]}
          title={PRACTICE_LABELS[practice]}
          onRemove={() => remove(index)}
        >
          <ClaimFields
            control={control}
            index={index}
            overdueDate={overdueClaims.find((claim) => claim.practice === practice)?.reviewedOn}
          />
        </RemovableRow>
      ))}
      <XStack flexWrap="wrap" columnGap={6}>
        {unclaimedPractices.map((practice) => (
          <AddButton
            key={practice}
            label={PRACTICE_LABELS[practice]}
            onPress={() => addClaim(practice)}
          />
        ))}
      </XStack>
    </RowListField>
  );
}
