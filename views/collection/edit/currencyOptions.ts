import type { SelectOption } from "@/components/OptionList";

/** Listed here because Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames. */
const CURRENCY_NAMES: Record<string, string> = {
  GBP: "British pound",
  EUR: "Euro",
  USD: "US dollar",
  AUD: "Australian dollar",
  BRL: "Brazilian real",
  CAD: "Canadian dollar",
  CHF: "Swiss franc",
  CNY: "Chinese yuan",
  CZK: "Czech koruna",
  DKK: "Danish krone",
  HKD: "Hong Kong dollar",
  HUF: "Hungarian forint",
  IDR: "Indonesian rupiah",
  INR: "Indian rupee",
  JPY: "Japanese yen",
  KRW: "South Korean won",
  MAD: "Moroccan dirham",
  MXN: "Mexican peso",
  NOK: "Norwegian krone",
  NZD: "New Zealand dollar",
  PHP: "Philippine peso",
  PLN: "Polish złoty",
  SEK: "Swedish krona",
  SGD: "Singapore dollar",
  THB: "Thai baht",
  TRY: "Turkish lira",
  ZAR: "South African rand",
};

/** Includes `selectedCode` even when it is not listed, because the server accepts any code. */
export function buildCurrencyOptions(selectedCode: string): SelectOption<string>[] {
  const codes = new Set([...Object.keys(CURRENCY_NAMES), selectedCode].filter(Boolean));

  return [...codes].map((code) => {
    const name = CURRENCY_NAMES[code] ?? "";
    return { value: code, label: code, description: name, aliases: [name] };
  });
}
