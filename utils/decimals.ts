/** Reads text from a decimal keypad, which has a comma in many regions. */
export function normaliseDecimal(text: string): string {
  return text.replace(",", ".");
}
