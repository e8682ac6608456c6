import type { MarkedToken } from "marked";
import { Fragment, type ReactNode } from "react";
import { Text as NativeText } from "react-native";

import { Text, type TextProps } from "../Text";

import { getChildTokens, getPlainText } from "./markdownTokens";

import { openWebPage } from "@/services/openWebPage";

const WEB_URL_PATTERN = /^https?:\/\//i;
const LINK_STYLE = { color: "$link", textDecorationLine: "underline" } as const;
/** The app ships no italic Inter, and iOS does not synthesise one. */
const ITALIC_STYLE = { fontFamily: "system-ui", fontStyle: "italic" } as const;

interface MarkdownTextProps {
  token: MarkedToken;
  /** Passed down explicitly, because a nested Text resets to the body style. */
  textStyle: TextProps;
}

function renderSpan(token: MarkedToken, textStyle: TextProps): ReactNode {
  if (token.type === "strong") {
    return <MarkdownText token={token} textStyle={{ ...textStyle, bold: true }} />;
  }
  if (token.type === "em") {
    const fontWeight = textStyle.bold ? "700" : "500";
    return <MarkdownText token={token} textStyle={{ ...textStyle, ...ITALIC_STYLE, fontWeight }} />;
  }
  if (token.type === "link" && WEB_URL_PATTERN.test(token.href)) {
    // Unlike Touchable, React Native's own Text is pressable and still wraps with its line.
    return (
      <NativeText role="link" onPress={() => openWebPage(token.href)}>
        <MarkdownText token={token} textStyle={{ ...textStyle, ...LINK_STYLE }} />
      </NativeText>
    );
  }
  return getPlainText(token);
}

/** The inline content of `token`. Images, HTML and other links appear as plain text. */
export function MarkdownText({ token, textStyle }: MarkdownTextProps): ReactNode {
  return (
    <Text role={token.type === "heading" ? "heading" : undefined} {...textStyle}>
      {getChildTokens(token).map((child, index) => (
        <Fragment key={index}>{renderSpan(child, textStyle)}</Fragment>
      ))}
    </Text>
  );
}
