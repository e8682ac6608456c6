import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { AuthorRow } from "./AuthorRow";
import type { Action } from "./useActionRunner";

import type { Author } from "@/api/generated";
import { PagedList } from "@/components/PagedList";
import { Text } from "@/components/Text";

interface AuthorListProps {
  query: UseInfiniteQueryResult<Author[]>;
  description: string;
  emptyState: ReactElement;
  actionLabel: string;
  buildAction: (author: Author) => Action;
}

export function AuthorList({
  description,
  actionLabel,
  buildAction,
  ...listProps
}: AuthorListProps): ReactNode {
  return (
    <PagedList
      {...listProps}
      gap={8}
      header={
        <Text variant="small" secondary paddingBottom={12}>
          {description}
        </Text>
      }
      renderRow={(author) => (
        <AuthorRow author={author} actionLabel={actionLabel} action={buildAction(author)} />
      )}
    />
  );
}
