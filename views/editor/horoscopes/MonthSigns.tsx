import type { ReactNode } from "react";

import { HoroscopeRow } from "./HoroscopeRow";
import { getUtcMonth } from "./months";

import type { Horoscope } from "@/api/generated";
import { zZodiacSign } from "@/api/generated/zod.gen";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import { formatDate } from "@/utils/dates";
import { sortBySign } from "@/utils/zodiac";

const SIGNS = zZodiacSign.options;

interface MonthSignsProps {
  month: string;
  horoscopes: Horoscope[];
}

export function MonthSigns({ month, horoscopes }: MonthSignsProps): ReactNode {
  const missingSigns = SIGNS.filter((sign) => !horoscopes.some((row) => row.sign === sign));
  const isReleased = month <= getUtcMonth(new Date());

  return (
    <>
      <Card>
        <Text bold>{`${horoscopes.length} of ${SIGNS.length} written`}</Text>
        <ProgressBar fraction={horoscopes.length / SIGNS.length} />
        <Text variant="small" secondary>
          {isReleased
            ? "Readers see each one as soon as you save it."
            : `Readers see them from ${formatDate(month)}.`}
        </Text>
      </Card>
      {missingSigns.length > 0 && (
        <Section title="Missing">
          {missingSigns.map((sign) => (
            <HoroscopeRow key={sign} title={ZODIAC_SIGN_LABELS[sign]} month={month} sign={sign} />
          ))}
        </Section>
      )}
      {horoscopes.length > 0 && (
        <Section title="Written">
          {sortBySign(horoscopes).map(({ sign, text }) => (
            <HoroscopeRow
              key={sign}
              title={ZODIAC_SIGN_LABELS[sign]}
              month={month}
              sign={sign}
              text={text}
            />
          ))}
        </Section>
      )}
    </>
  );
}
