import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

/** Starts from a collection that is filtered to "Quartz", which holds "Citrine". */
async function openCategories() {
  const api = new FakeApi();
  api.items.add({ customName: "Citrine", categoryId: api.categories.add({ name: "Quartz" }).id });
  const app = await renderApp({ api, path: "collection" });
  await pressControl("Quartz", "checkbox");
  await pressControl("Edit categories");
  return app;
}

it("lists a new category", async () => {
  await openCategories();

  await fillField("New category", "Altar");
  await pressControl("Add category");

  expect(await screen.findByRole("button", { name: "Rename Altar" })).toBeOnTheScreen();
});

it("shows a refused name's error at the field", async () => {
  const { api } = await openCategories();
  api.refuseRoute("POST /categories", { status: 400, fields: { name: ["Already in use."] } });

  await fillField("New category", "quartz");
  await pressControl("Add category");

  expect(await screen.findByText("Already in use.")).toBeOnTheScreen();
});

it("saves the latest name when the server returns an earlier attempt", async () => {
  const { api } = await openCategories();
  jest
    .spyOn(api.categories, "add")
    .mockImplementationOnce(({ id }) => api.categories.add({ id, name: "Alter" }));

  await fillField("New category", "Altar");
  await pressControl("Add category");

  expect(await screen.findByRole("button", { name: "Rename Altar" })).toBeOnTheScreen();
});

it("renames a category", async () => {
  await openCategories();

  await pressControl("Rename Quartz");
  await fillField("Category name", "Silica");
  await pressControl("Save name");

  expect(await screen.findByRole("button", { name: "Rename Silica" })).toBeOnTheScreen();
});

it("says that a deletion failed", async () => {
  const { api, services } = await openCategories();
  api.refuseRoute("DELETE /categories/{id}");

  await pressControl("Delete Quartz");
  await pressAlertButton(services, "Delete");

  expect(await screen.findByText("The category wasn't deleted.")).toBeOnTheScreen();
});

it("acceptance check 6: deleting a category leaves its item uncategorised", async () => {
  const { services } = await openCategories();

  await pressControl("Delete Quartz");
  await pressAlertButton(services, "Delete");
  await screen.findByText("No categories yet");
  await pressControl("Back");
  await pressControl("Citrine");

  expect(await screen.findByText("Uncategorised")).toBeOnTheScreen();
});
