import { type ReactNode, useState } from "react";
import { View } from "tamagui";

import { SearchField } from "../SearchField";

import { CityResults } from "./CityResults";

import type { City } from "@/api/generated";

export interface CitySearchProps {
  onSelect: (city: City) => void;
  /** Shown until the user types. */
  children?: ReactNode;
}

/** A search field over its results. Place it in a scroll view. */
export function CitySearch({ onSelect, children }: CitySearchProps): ReactNode {
  const [searchText, setSearchText] = useState("");

  return (
    <>
      <SearchField
        value={searchText}
        placeholder="Search for a city"
        onChangeText={setSearchText}
      />
      {searchText.trim() === "" ? (
        children
      ) : (
        // Keeps a message from centring itself behind the keyboard.
        <View>
          <CityResults searchText={searchText.trim()} onSelect={onSelect} />
        </View>
      )}
    </>
  );
}
