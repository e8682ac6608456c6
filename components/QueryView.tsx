import type { ReactNode } from "react";

import { CardListSkeleton } from "./CardListSkeleton";
import { ErrorState } from "./ErrorState";
import { ScreenBody } from "./ScreenBody";

import { hasErrorCode } from "@/api/ApiError";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown when the record no longer exists, even if it is still cached. */
  notFoundState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * The body of a screen that shows one query: its data, else its error, else a skeleton.
 * Cached data stays on screen when a refresh fails.
 */
export function QueryView<Data>({
  query,
  skeleton = <CardListSkeleton cardCount={6} cardHeight={68} />,
  notFoundState,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (notFoundState && hasErrorCode(query.error, "not_found")) {
    return <ScreenBody>{notFoundState}</ScreenBody>;
  }
  if (query.data !== undefined) return children(query.data);

  return (
    <ScreenBody>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
    </ScreenBody>
  );
}
