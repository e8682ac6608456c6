import type { ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { ListSkeleton } from "./ListSkeleton";
import { ScreenBody } from "./ScreenBody";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * The body of a screen that shows one query: its data, else its error, else a skeleton.
 * Cached data stays on screen when a refresh fails.
 */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  return (
    <ScreenBody>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
    </ScreenBody>
  );
}
