import { useMemo, useSyncExternalStore } from "react";
import { createMMKV } from "react-native-mmkv";
import type { ZodType } from "zod";

const storage = createMMKV({ id: "druzy" });

function parseJson<Value>(json: string | undefined, schema: ZodType<Value>): Value | undefined {
  return json === undefined ? undefined : schema.safeParse(JSON.parse(json)).data;
}

/** Returns undefined when `key` is absent or its value does not match `schema`. */
export function readStoredValue<Value>(key: string, schema: ZodType<Value>): Value | undefined {
  return parseJson(storage.getString(key), schema);
}

/** Like `readStoredValue`, and renders again when the value changes. */
export function useStoredValue<Value>(key: string, schema: ZodType<Value>): Value | undefined {
  const json = useSyncExternalStore(subscribeToStoredValues, () => storage.getString(key));
  return useMemo(() => parseJson(json, schema), [json, schema]);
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
