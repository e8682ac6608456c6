import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { TeaserCard } from "./TeaserCard";

import type { Horoscope } from "@/api/generated";
import { Button } from "@/components/Button";
import { CrystalImage } from "@/components/CrystalImage";
import { Section } from "@/components/Section";
import { SignIcon } from "@/components/horoscopes/SignIcon";
import { SignSheet } from "@/components/horoscopes/SignSheet";
import { splitHeadline } from "@/components/horoscopes/splitHeadline";
import { ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import { useCrystalsById } from "@/hooks/crystals";
import { useUserSign } from "@/stores/userSign";
import { formatMonthName } from "@/utils/dates";
import { getSignForDate } from "@/utils/zodiac";

/** The opening line of the user's horoscope. Until they choose a sign, it shows today's sign. */
export function HoroscopeTeaser({ horoscopes }: { horoscopes: Horoscope[] }): ReactNode {
  const navigation = useNavigation();
  const userSign = useUserSign();
  const crystalsById = useCrystalsById();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const month = horoscopes[0]?.month;
  if (month === undefined) return null;

  const sign = userSign ?? getSignForDate(new Date());
  const horoscope = horoscopes.find((candidate) => candidate.sign === sign);
  const crystal = crystalsById.get(horoscope?.crystalId);

  function openHoroscopes(): void {
    navigation.navigate("Tabs", { screen: "Explore", params: { section: "horoscopes" } });
  }

  return (
    <Section
      title={`${formatMonthName(month)} horoscope`}
      link={{ label: "All signs", onPress: openHoroscopes }}
    >
      <TeaserCard
        icon={<SignIcon sign={sign} />}
        title={ZODIAC_SIGN_LABELS[sign]}
        text={horoscope ? splitHeadline(horoscope.text).headline : "This horoscope isn't out yet."}
        thumbnail={crystal && <CrystalImage crystal={crystal} />}
        onPress={openHoroscopes}
      />
      {!userSign && (
        <Button
          label="Choose your sign"
          icon="star-outline"
          variant="neutral"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <SignSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Section>
  );
}
