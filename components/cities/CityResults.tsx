import type { ReactNode } from "react";

import { EmptyState } from "../EmptyState";
import { ErrorState } from "../ErrorState";
import { ListRow } from "../ListRow";
import { ListSkeleton } from "../ListSkeleton";

import type { City } from "@/api/generated";
import { useCities } from "@/hooks/cities";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

interface CityResultsProps {
  searchText: string;
  onSelect: (city: City) => void;
}

export function CityResults({ searchText, onSelect }: CityResultsProps): ReactNode {
  const { data: cities, error, refetch } = useCities(useDebouncedValue(searchText));

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!cities) return <ListSkeleton rowCount={3} />;
  if (cities.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No city by that name"
        message="Check the spelling, or try the nearest larger town."
      />
    );
  }

  return (
    <>
      {cities.map((city) => {
        const area = city.region ? `${city.region}, ${city.country}` : city.country;
        return (
          <ListRow
            key={city.id}
            aria-label={`${city.name}, ${area}`}
            title={city.name}
            description={area}
            onPress={() => onSelect(city)}
          />
        );
      })}
    </>
  );
}
