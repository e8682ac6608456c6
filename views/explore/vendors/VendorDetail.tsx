import type { ReactNode } from "react";

import { DetailTitle } from "../DetailTitle";

import { PracticeBadges } from "./PracticeBadges";
import { PracticeCard } from "./PracticeCard";
import { SellerQuestions } from "./SellerQuestions";
import { buildSellerQuestions } from "./buildSellerQuestions";
import { getLinkedCrystals } from "./getLinkedCrystals";

import type { Vendor } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ExpandableSection } from "@/components/ExpandableSection";
import { Notice } from "@/components/Notice";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { CrystalRow } from "@/components/crystals/CrystalRow";
import { describeVendor } from "@/components/vendors/describeVendor";
import { PRACTICES } from "@/constants/vendorLabels";
import { useCrystalsById } from "@/hooks/crystals";
import { openWebPage } from "@/services/openWebPage";
import { formatHostname } from "@/utils/formatHostname";

export function VendorDetail({ vendor }: { vendor: Vendor }): ReactNode {
  const { name, description, claims, websiteUrl } = vendor;
  const crystals = getLinkedCrystals(vendor, useCrystalsById());

  const footer = (
    <>
      <Button label="Visit website" icon="globe-outline" onPress={() => openWebPage(websiteUrl)} />
      <Text variant="small" secondary textAlign="center">
        Opens {formatHostname(websiteUrl)}
      </Text>
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <DetailTitle title={name} subtitle={describeVendor(vendor)}>
        <Avatar name={name} size={60} />
      </DetailTitle>
      <Text>{description}</Text>
      <PracticeBadges claims={claims} />
      <Section title="Behind the badges">
        {PRACTICES.map((practice) => (
          <PracticeCard
            key={practice}
            practice={practice}
            claim={claims.find((claim) => claim.practice === practice)}
          />
        ))}
        <Notice message="No certification exists for “ethical” crystals. A badge records a claim in our words, and isn't an endorsement. Self-declared means we know of no outside check." />
      </Section>
      <ExpandableSection title="Crystals they offer">
        {crystals.map((crystal) => (
          <CrystalRow key={crystal.id} crystal={crystal} />
        ))}
      </ExpandableSection>
      <SellerQuestions questions={buildSellerQuestions(claims, crystals)} />
    </ScreenBody>
  );
}
