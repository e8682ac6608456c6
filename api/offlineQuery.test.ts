import { z } from "zod";

import { defineOfflineQuery, persistOfflineQueries } from "./offlineQuery";
import { createQueryClient } from "./queryClient";

import {
  clearStoredValues,
  readStoredValue,
  subscribeToStoredValues,
  writeStoredValue,
} from "@/utils/deviceStorage";

const schema = z.array(z.string());

function fetchNames(names) {
  const queryClient = createQueryClient();
  persistOfflineQueries(queryClient);
  return queryClient.fetchQuery(defineOfflineQuery("names", schema, async () => names));
}

it("stores data that has changed", async () => {
  writeStoredValue("names", ["Agate"]);

  await fetchNames(["Agate", "Beryl"]);

  expect(readStoredValue("names", schema)).toEqual(["Agate", "Beryl"]);
});

it("does not store unchanged data again", async () => {
  writeStoredValue("names", ["Agate"]);
  const onChange = jest.fn();
  const unsubscribe = subscribeToStoredValues(onChange);

  await fetchNames(["Agate"]);
  unsubscribe();

  expect(onChange).not.toHaveBeenCalled();
});

it("does not store the data of a query that was created before the subscription", async () => {
  writeStoredValue("names", ["Agate"]);
  const queryClient = createQueryClient();
  await queryClient.ensureQueryData(defineOfflineQuery("names", schema, jest.fn()));
  persistOfflineQueries(queryClient);
  clearStoredValues();

  await queryClient.invalidateQueries();

  expect(readStoredValue("names", schema)).toBeUndefined();
});
