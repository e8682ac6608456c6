import type { ReactNode } from "react";

import { formatDistance } from "./distance";
import { RADII_KM } from "./radius";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { ListingFilters } from "@/hooks/listings";
import { useContactSupport } from "@/hooks/useContactSupport";

export interface NoListingsProps {
  filters: ListingFilters;
  onChangeFilters: (filters: ListingFilters) => void;
}

export function NoListings({ filters, onChangeFilters }: NoListingsProps): ReactNode {
  const contactSupport = useContactSupport();
  const { radiusKm, type } = filters;
  const widerRadiusKm = RADII_KM.find((otherRadiusKm) => otherRadiusKm > radiusKm);

  return (
    <EmptyState
      specimen="citrine"
      title="No listings nearby yet"
      message={`We don't know of any ${type ? "of this type " : ""}within ${formatDistance(radiusKm)}.`}
    >
      {widerRadiusKm !== undefined && (
        <Button
          label={`Widen to ${formatDistance(widerRadiusKm)}`}
          onPress={() => onChangeFilters({ type, radiusKm: widerRadiusKm })}
        />
      )}
      {type ? (
        <Button
          label="Show all types"
          variant="neutral"
          onPress={() => onChangeFilters({ radiusKm })}
        />
      ) : (
        <Button
          label="Suggest a place"
          variant="neutral"
          onPress={() => contactSupport("A place for the directory")}
        />
      )}
    </EmptyState>
  );
}
