import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { formatConfidence } from "./resultWording";

import type { IdentificationSummary } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { PhotoImage } from "@/components/PhotoImage";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { formatDate } from "@/utils/dates";

export function HistoryRow({
  identification,
}: {
  identification: IdentificationSummary;
}): ReactNode {
  const navigation = useNavigation();
  const { id, candidates, photo, createdAt } = identification;
  const [topCandidate] = candidates;

  return (
    <RowGroup>
      <ListRow
        title={topCandidate?.name ?? "Not recognised"}
        titleAccessory={
          topCandidate && (
            <Text variant="small" bold color="$confidenceText">
              {formatConfidence(topCandidate.confidence)}
            </Text>
          )
        }
        description={formatDate(createdAt)}
        thumbnail={photo && <PhotoImage photo={photo} />}
        onPress={() => navigation.navigate("Result", { identificationId: id })}
      />
    </RowGroup>
  );
}
