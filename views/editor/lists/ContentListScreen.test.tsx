import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { pressControl } from "@/dev/testing/actions";
import { renderEditor } from "@/dev/testing/renderEditor";

it("says when no entry is left to make identifiable", async () => {
  const api = new FakeApi();
  api.crystals.add({ identifiable: true });
  await renderEditor(api, "Guide entries");

  await pressControl("Not identifiable yet", "tab");

  expect(await screen.findByText("Every entry is identifiable")).toBeOnTheScreen();
});

it("names the kind of article that an empty tab lacks", async () => {
  const api = new FakeApi();
  api.articles.add({ kind: "news" });
  await renderEditor(api, "Articles");

  await pressControl("Tips", "tab");

  expect(await screen.findByText("No tips yet")).toBeOnTheScreen();
});

it("mounts a new list for another tab, which resets the scroll offset", async () => {
  await renderEditor(new FakeApi(), "Vendors");
  const previousList = await screen.findByTestId("paged-list");

  await pressControl("Review due", "tab");

  expect(previousList).not.toBeOnTheScreen();
});
