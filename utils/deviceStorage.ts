import { useMemo, useSyncExternalStore } from "react";
import { createMMKV } from "react-native-mmkv";
import type { ZodType } from "zod";

const storage = createMMKV({ id: "druzy" });

function parseJson<Value>(json: string | undefined, schema: ZodType<Value>): Value | undefined {
  return json === undefined ? undefined : schema.safeParse(JSON.parse(json)).data;
}

/** Returns undefined when `key` is absent, and removes a value that does not match `schema`. */
export function readStoredValue<Value>(key: string, schema: ZodType<Value>): Value | undefined {
  const value = parseJson(storage.getString(key), schema);
  // A query without data reads its key on every render, and the guide is a megabyte to parse.
  if (value === undefined && storage.contains(key)) storage.remove(key);
  return value;
}

/** The value of `key` if it matches `schema`. Renders again when the value changes. */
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
