/** Splits a horoscope's text after its first sentence, which serves as its headline. */
export function splitHeadline(text: string): { headline: string; remainder: string } {
  const headline = /^.+?[.!?](?=\s)/.exec(text)?.[0] ?? text;
  return { headline, remainder: text.slice(headline.length).trim() };
}
