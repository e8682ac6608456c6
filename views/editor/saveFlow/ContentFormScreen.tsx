import { useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { DeletedState } from "../DeletedState";

import { ContentForm, type ContentFormProps } from "./ContentForm";

import type { EditableRow } from "@/api/editableResource";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { StackHeader } from "@/components/StackHeader";

const formSkeleton = (
  <Skeleton>
    <SkeletonBlock height={180} borderRadius="$card" />
    <SkeletonBlock height={72} borderRadius="$card" />
    <SkeletonBlock height={72} borderRadius="$card" />
  </Skeleton>
);

/** The screen around a content type's fields. It loads, saves and deletes one row. */
export function ContentFormScreen<
  Row extends EditableRow,
  Values extends FieldValues,
  Output,
  Body,
>({
  title,
  ...formProps
}: ContentFormProps<Row, Values, Output, Body> & { title: string }): ReactNode {
  // Each visit downloads the row once. A cached copy could be stale, and would end in a conflict.
  const query = useQuery({
    queryKey: ["editedRow", useRoute().key],
    queryFn: formProps.fetchRow,
    staleTime: Infinity,
    gcTime: 0,
  });

  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView
        query={query}
        skeleton={formSkeleton}
        notFoundState={<DeletedState noun={formProps.contentType.noun} />}
      >
        {(row) => <ContentForm {...formProps} initialRow={row} />}
      </QueryView>
    </Screen>
  );
}
