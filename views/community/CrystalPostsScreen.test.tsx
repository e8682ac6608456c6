import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

beforeEach(async () => {
  const api = new FakeApi();
  const crystal = api.crystals.add();
  api.posts.add({ caption: "Tagged", crystalId: crystal.id });
  api.posts.add({ caption: "Untagged" });
  await renderApp({ api, path: `crystals/${crystal.id}` });
  await pressControl("See all posts", "link");
  await screen.findByText("Tagged");
});

it("lists only the posts that are tagged with the crystal", () => {
  expect(screen.queryByText("Untagged")).toBeNull();
});

it("goes back to the guide entry", async () => {
  await pressControl("Back");

  expect(await screen.findByRole("link", { name: "See all posts" })).toBeOnTheScreen();
});
