import { Lexer, type MarkedToken } from "marked";

/** Parses CommonMark. marked's wider `Token` type only adds extensions, of which there are none. */
export function parseMarkdown(source: string): MarkedToken[] {
  return Lexer.lex(source, { gfm: false }) as MarkedToken[];
}

export function getChildTokens(token: MarkedToken): MarkedToken[] {
  return "tokens" in token && token.tokens ? (token.tokens as MarkedToken[]) : [];
}

/** Returns the words of `token` without their formatting. HTML stays as it was typed. */
export function getPlainText(token: MarkedToken): string {
  const children = getChildTokens(token);
  if (children.length > 0) return children.map(getPlainText).join("");
  return "text" in token ? token.text : "\n";
}

/** Returns the first paragraph of `source` as plain text, or "" if it has none. */
export function getExcerpt(source: string): string {
  const paragraph = parseMarkdown(source).find((token) => token.type === "paragraph");
  return paragraph ? getPlainText(paragraph) : "";
}
