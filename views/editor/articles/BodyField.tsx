import { type ReactNode, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { FieldCard } from "../fields/FieldCard";

import { LABELS, type ArticleControl } from "./articleContent";

import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { Markdown } from "@/components/articles/Markdown";
import { TextField } from "@/components/form/TextField";

const MODES = [
  { value: "write", label: "Write" },
  { value: "preview", label: "Preview" },
] as const;
/** A longer text scrolls inside the field, so that the fields below stay within reach. */
const VISIBLE_LINE_COUNT = 12;

export function BodyField({ control }: { control: ArticleControl }): ReactNode {
  const [mode, setMode] = useState<"write" | "preview">("write");
  const body = useWatch({ control, name: "body" });
  const { errors } = useFormState({ control, name: "body" });

  if (mode === "preview" && errors.body) setMode("write");

  const preview =
    body.trim() === "" ? (
      <Text secondary>Nothing to preview yet.</Text>
    ) : (
      <Markdown source={body} />
    );

  return (
    <>
      <SegmentedControl options={MODES} value={mode} onChange={setMode} />
      <FieldCard marginTop={-6}>
        {mode === "preview" ? (
          preview
        ) : (
          <TextField
            control={control}
            name="body"
            label={LABELS.body}
            hint="Use ## Heading, **bold**, - list and [text](link)."
            multiline
            numberOfLines={VISIBLE_LINE_COUNT}
          />
        )}
      </FieldCard>
    </>
  );
}
