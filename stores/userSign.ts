import type { ZodiacSign } from "@/api/generated";
import { zZodiacSign } from "@/api/generated/zod.gen";
import { useStoredValue, writeStoredValue } from "@/utils/deviceStorage";

const STORAGE_KEY = "userSign";

/** The zodiac sign that the user chose on this device, if any. */
export function useUserSign(): ZodiacSign | undefined {
  return useStoredValue(STORAGE_KEY, zZodiacSign);
}

export function setUserSign(sign: ZodiacSign): void {
  writeStoredValue(STORAGE_KEY, sign);
}
