import { noop, QueryClient, QueryObserver, queryOptions } from "@tanstack/react-query";

import { updateCachedRows, upsertRow } from "./updateCachedRows";

const fetchNames = jest.fn<Promise<string[]>, []>();
const namesQuery = queryOptions({ queryKey: ["names"], queryFn: () => fetchNames() });

it("does not cache a saved row when its list has not loaded", async () => {
  const queryClient = new QueryClient();

  await updateCachedRows(queryClient, namesQuery.queryKey, (names) => [...names, "Agate"]);

  expect(queryClient.getQueryData(namesQuery.queryKey)).toBeUndefined();
});

it("restarts a download that began before the change", async () => {
  const queryClient = new QueryClient();
  fetchNames
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve(["Jade"]), 100)))
    .mockResolvedValueOnce(["Jade", "Agate"]);
  new QueryObserver(queryClient, namesQuery).subscribe(noop);

  await updateCachedRows(queryClient, namesQuery.queryKey, (names) => [...names, "Agate"]);
  await jest.advanceTimersByTimeAsync(100);

  expect(queryClient.getQueryData(namesQuery.queryKey)).toEqual(["Jade", "Agate"]);
});

it.each([
  ["b", ["a", "b"]],
  ["c", ["c", "a", "b"]],
])("upserting the row %j gives the order %j", (id, expectedIds) => {
  const rows = upsertRow([{ id: "a" }, { id: "b" }], { id });

  expect(rows.map((row) => row.id)).toEqual(expectedIds);
});
