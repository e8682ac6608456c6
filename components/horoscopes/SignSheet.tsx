import type { ReactNode } from "react";

import { SelectSheet } from "../SelectSheet";
import type { SheetProps } from "../Sheet";

import { SignIcon } from "./SignIcon";

import { ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import { setUserSign, useUserSign } from "@/stores/userSign";
import { buildSelectOptions } from "@/utils/buildSelectOptions";
import { formatSignDates } from "@/utils/zodiac";

const SIGN_OPTIONS = buildSelectOptions(ZODIAC_SIGN_LABELS).map((option) => ({
  ...option,
  description: formatSignDates(option.value),
  thumbnail: <SignIcon sign={option.value} size={48} />,
}));

/** Asks for the user's sign, and remembers it on the device. */
export function SignSheet(sheetProps: Omit<SheetProps, "title">): ReactNode {
  const userSign = useUserSign();

  return (
    <SelectSheet
      {...sheetProps}
      title="What's your sign?"
      options={SIGN_OPTIONS}
      selectedValues={userSign ? [userSign] : []}
      onSelect={setUserSign}
    />
  );
}
