export function getFirstSentence(text: string): string {
  return /^.+?[.!?](?=\s)/.exec(text)?.[0] ?? text;
}
