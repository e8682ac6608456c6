import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { REPORT_REASONS } from "./reportReasons";

import type { ReportReason } from "@/api/generated";
import { zReportReason } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { OptionList } from "@/components/OptionList";
import { Text } from "@/components/Text";

const REASON_OPTIONS = zReportReason.options.map((value) => ({ value, ...REPORT_REASONS[value] }));

interface ReportFormProps {
  isSending: boolean;
  error: Error | null;
  onSend: (reason: ReportReason) => void;
}

export function ReportForm({ isSending, error, onSend }: ReportFormProps): ReactNode {
  const [reason, setReason] = useState<ReportReason | null>(null);

  return (
    <>
      <OptionList options={REASON_OPTIONS} selectedValues={[reason]} onSelect={setReason} />
      <YStack gap={8} paddingHorizontal="$screen" paddingTop={12}>
        <InlineError error={error} />
        <Button
          label="Send report"
          disabled={reason === null}
          isLoading={isSending}
          onPress={() => reason && onSend(reason)}
        />
        <Text variant="small" secondary textAlign="center">
          {"You won't see this post again, and its author won't know who reported it."}
        </Text>
      </YStack>
    </>
  );
}
