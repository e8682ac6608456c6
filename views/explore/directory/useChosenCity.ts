import { useState } from "react";

import type { City } from "@/api/generated";
import { zCity } from "@/api/generated/zod.gen";
import { readStoredValue, writeStoredValue } from "@/utils/deviceStorage";

const STORAGE_KEY = "directoryCity";

/** The city that replaces the device's position, remembered on the device. */
export function useChosenCity(): [City | null, (city: City | null) => void] {
  const [city, setCity] = useState(() => readStoredValue(STORAGE_KEY, zCity) ?? null);

  function chooseCity(nextCity: City | null): void {
    writeStoredValue(STORAGE_KEY, nextCity);
    setCity(nextCity);
  }

  return [city, chooseCity];
}
