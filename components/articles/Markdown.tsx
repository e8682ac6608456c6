import type { MarkedToken, Tokens } from "marked";
import { Fragment, type ReactNode, useMemo } from "react";
import { View, XStack, YStack } from "tamagui";

import { Text } from "../Text";

import { MarkdownText } from "./MarkdownText";
import { getChildTokens, parseMarkdown } from "./markdownTokens";

/** Larger and looser than the interface's body text, for reading at length. */
const PARAGRAPH_STYLE = { fontSize: 16, lineHeight: 25 } as const;
const HEADING_STYLE = { variant: "cardTitle", bold: true } as const;
const SUBHEADING_STYLE = { ...PARAGRAPH_STYLE, bold: true } as const;
const BLOCK_GAP = 14;

function renderList(list: Tokens.List): ReactNode {
  return (
    <YStack role="list" gap={8}>
      {list.items.map((item, index) => (
        <XStack key={index} role="listitem" gap={6}>
          <Text {...PARAGRAPH_STYLE} secondary minWidth={18} textAlign="center">
            {list.ordered ? `${Number(list.start) + index}.` : "•"}
          </Text>
          <YStack flex={1} gap={8}>
            {renderBlocks(getChildTokens(item))}
          </YStack>
        </XStack>
      ))}
    </YStack>
  );
}

function renderBlock(token: MarkedToken): ReactNode {
  switch (token.type) {
    case "heading": {
      const textStyle = token.depth <= 2 ? HEADING_STYLE : SUBHEADING_STYLE;
      return (
        <View marginTop={10} marginBottom={-4}>
          <MarkdownText token={token} textStyle={textStyle} />
        </View>
      );
    }
    case "paragraph":
    case "text":
      return <MarkdownText token={token} textStyle={PARAGRAPH_STYLE} />;
    case "blockquote":
      return (
        <YStack gap={BLOCK_GAP} paddingLeft={14} borderLeftWidth={4} borderColor="$accent">
          {renderBlocks(getChildTokens(token))}
        </YStack>
      );
    case "list":
      return renderList(token);
    case "hr":
      return <View height={1} marginVertical={8} backgroundColor="$border" />;
    case "code":
    case "html":
      return <Text {...PARAGRAPH_STYLE}>{token.text.trim()}</Text>;
    default:
      return null;
  }
}

function renderBlocks(tokens: MarkedToken[]): ReactNode {
  return tokens.map((token, index) => <Fragment key={index}>{renderBlock(token)}</Fragment>);
}

/** Renders Markdown as native text. HTML is shown as typed, and only HTTP(S) links open. */
export function Markdown({ source }: { source: string }): ReactNode {
  const blocks = useMemo(() => renderBlocks(parseMarkdown(source)), [source]);
  return <YStack gap={BLOCK_GAP}>{blocks}</YStack>;
}
