import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderEditor } from "@/dev/testing/renderEditor";

it("previews the Markdown", async () => {
  await renderEditor(new FakeApi(), "Articles", "New article");
  await fillField("Text", "## The streak test");

  await pressControl("Preview", "tab");

  expect(screen.getByRole("heading", { name: "The streak test" })).toBeOnTheScreen();
});

it("leaves the preview to show an error in the text", async () => {
  await renderEditor(new FakeApi(), "Articles", "New article");
  await fillField("Title", "Fool's gold");
  await pressControl("Preview", "tab");

  await pressControl("Save");

  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
});

it("uploads a new cover with the article", async () => {
  const api = new FakeApi();
  const article = api.articles.add({ title: "Geodes" });
  await renderEditor(api, "Articles", /^Geodes/, "Add a photo", "Choose from gallery");
  await screen.findByRole("button", { name: "Remove photo 1" });

  await pressControl("Save");

  await screen.findByText("Saved");
  expect(api.photos.rows).toEqual([article.coverPhoto]);
});

it("marks a scheduled article in the list", async () => {
  const api = new FakeApi();
  api.articles.add({ title: "Geodes", isPublished: false });

  await renderEditor(api, "Articles");

  expect(await screen.findByRole("button", { name: /^Geodes. Scheduled/ })).toBeOnTheScreen();
});
