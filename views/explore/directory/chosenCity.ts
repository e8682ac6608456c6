import type { City } from "@/api/generated";
import { zCity } from "@/api/generated/zod.gen";
import { useStoredValue, writeStoredValue } from "@/utils/deviceStorage";

const STORAGE_KEY = "directoryCity";

/** The city that replaces the device's position, if the user chose one on this device. */
export function useChosenCity(): City | null {
  return useStoredValue(STORAGE_KEY, zCity) ?? null;
}

export function setChosenCity(city: City | null): void {
  writeStoredValue(STORAGE_KEY, city);
}
