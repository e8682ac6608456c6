import { createMMKV } from "react-native-mmkv";
import type { ZodType } from "zod";

const storage = createMMKV({ id: "druzy" });

/** Returns undefined when `key` is absent or its value does not match `schema`. */
export function readStoredValue<Value>(key: string, schema: ZodType<Value>): Value | undefined {
  const json = storage.getString(key);
  return json === undefined ? undefined : schema.safeParse(JSON.parse(json)).data;
}

export function writeStoredValue(key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}

export function clearStoredValues(): void {
  storage.clearAll();
}

/** Calls `onChange` after any stored value changes. Returns the unsubscribe function. */
export function subscribeToStoredValues(onChange: () => void): () => void {
  const listener = storage.addOnValueChangedListener(onChange);
  return () => listener.remove();
}
