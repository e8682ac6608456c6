import type { ReactNode } from "react";

import { DetailTitle } from "../DetailTitle";

import { DistanceCard, type Origin } from "./DistanceCard";
import { openDirections } from "./directions";

import type { DirectoryListing } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FeatureRow } from "@/components/FeatureRow";
import { Notice } from "@/components/Notice";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { ListingIcon } from "@/components/directory/ListingIcon";
import { LISTING_TYPE_LABELS } from "@/constants/listingLabels";
import { useContactSupport } from "@/hooks/useContactSupport";
import { openWebPage } from "@/services/openWebPage";
import { formatHostname } from "@/utils/formatHostname";

interface ListingDetailProps {
  listing: DirectoryListing;
  origin: Origin | undefined;
}

export function ListingDetail({ listing, origin }: ListingDetailProps): ReactNode {
  const contactSupport = useContactSupport();
  const { name, type, description, addressText, hours, websiteUrl, attribution } = listing;

  return (
    <ScreenBody
      footer={<Button label="Directions" icon="navigate" onPress={() => openDirections(listing)} />}
    >
      <DetailTitle title={name} subtitle={LISTING_TYPE_LABELS[type]}>
        <ListingIcon type={type} size={60} />
      </DetailTitle>
      {description ? <Text>{description}</Text> : null}
      {origin && <DistanceCard listing={listing} origin={origin} />}
      <Section title="Plan your visit">
        <Card gap={14}>
          <FeatureRow icon="time" label={hours.replace(/;\s*/g, "\n") || "Hours not listed"} />
          {addressText ? <FeatureRow icon="location" label={addressText} /> : null}
          {websiteUrl ? (
            <Button
              label={formatHostname(websiteUrl)}
              aria-label={`Website: ${formatHostname(websiteUrl)}`}
              icon="globe-outline"
              variant="secondary"
              onPress={() => openWebPage(websiteUrl)}
            />
          ) : null}
        </Card>
        <Notice message="Check that it's open before you travel." />
        {attribution ? <Notice icon="map-outline" message={attribution} /> : null}
        <TextLink
          label="Suggest a correction"
          icon="mail-outline"
          onPress={() => contactSupport(`A correction for ${name} (${listing.id})`)}
        />
      </Section>
    </ScreenBody>
  );
}
