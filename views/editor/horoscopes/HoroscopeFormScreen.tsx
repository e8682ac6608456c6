import type { ReactNode } from "react";

import { FieldCard } from "../fields/FieldCard";
import { ContentFormScreen } from "../saveFlow/ContentFormScreen";

import { buildHoroscopeContent, LABELS, MAX_TEXT_LENGTH } from "./horoscopeContent";

import { type Horoscope, listHoroscopes } from "@/api/generated";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { SignHeading } from "@/components/horoscopes/SignHeading";
import type { ScreenProps } from "@/constants/routes";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";
import { formatMonth } from "@/utils/dates";

export function HoroscopeFormScreen({ route }: ScreenProps<"EditorHoroscopeForm">): ReactNode {
  const { month, sign } = route.params;
  const crystalOptions = useCrystalOptions();

  async function fetchHoroscope(): Promise<Horoscope | null> {
    const { data: page } = await listHoroscopes({ query: { month, sign, includeScheduled: true } });
    return page.results[0] ?? null;
  }

  return (
    <ContentFormScreen
      title={formatMonth(month)}
      contentType={buildHoroscopeContent(month, sign)}
      fetchRow={fetchHoroscope}
    >
      {(control) => (
        <FieldCard>
          <SignHeading sign={sign} />
          <TextField
            control={control}
            name="text"
            label={LABELS.text}
            hint="The first sentence is the headline on Home."
            characterLimit={MAX_TEXT_LENGTH}
            multiline
            numberOfLines={10}
          />
          <SelectField
            {...crystalOptions}
            control={control}
            name="crystalId"
            label={LABELS.crystalId}
            isNullable
          />
        </FieldCard>
      )}
    </ContentFormScreen>
  );
}
