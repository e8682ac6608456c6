import { type ComponentType, createContext, use } from "react";
import type { Alert } from "react-native";

import type { FileCache } from "./FileCache";
import type { Billing } from "./billing/Billing";

export interface TokenStore {
  readToken: () => string | null;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface DatePickerProps {
  value: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
  onClose: () => void;
}

/** What differs between one deployment of the app and another. */
export interface Settings {
  apiUrl: string;
  supportEmail: string;
}

/** The app's external dependencies, which the entry point supplies. */
export interface Services extends Settings {
  fetch: typeof fetch;
  tokenStore: TokenStore;
  billing: Billing;
  /** Returns a local file in a form that `fetch` can upload. */
  readFile: (uri: string) => Promise<Blob>;
  fileCache: FileCache;
  showAlert: typeof Alert.alert;
  openSettings: () => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
