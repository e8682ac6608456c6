import type { InfiniteData } from "@tanstack/react-query";

export interface Page<Row> {
  next: string | null;
  results: Row[];
}

/** Spread into `useInfiniteQuery`, whose `pageParam` is then the request's `cursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next: string | null }): string | null => page.next,
};

export function flattenPages<Row>(data: InfiniteData<Page<Row>>): Row[] {
  return data.pages.flatMap((page) => page.results);
}
