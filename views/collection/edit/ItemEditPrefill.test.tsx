import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { buildItem } from "@/dev/api/collection";
import { pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

function createApiWithResult() {
  const api = new FakeApi();
  const crystal = api.crystals.add({ name: "Amethyst" });
  const anglePhoto = api.photos.add();
  const identification = api.identifications.add({
    candidates: [{ crystalId: crystal.id, name: crystal.name, confidence: 0.7 }],
    angles: [{ id: anglePhoto.id, status: "done", photo: anglePhoto }],
  });
  return { api, identification, anglePhoto, path: `identifications/${identification.id}` };
}

it("gives a new item every photo of its identification", async () => {
  const { api, identification, anglePhoto, path } = createApiWithResult();
  await renderApp({ api, path });

  await pressControl("Add to collection");
  await pressControl("Save");
  await screen.findByText("Added to your collection");

  expect(api.items.rows).toMatchObject([{ photoIds: [identification.photoId, anglePhoto.id] }]);
});

it("names an existing item, even in a full collection", async () => {
  const { api, path } = createApiWithResult();
  api.items.rows = Array.from({ length: 24 }, () => buildItem());
  const item = api.items.add();
  await renderApp({ api, path: `${path}?itemId=${item.id}` });

  await pressControl("Use this name");
  await pressControl("Save");

  expect(await screen.findByRole("heading", { name: "Amethyst" })).toBeOnTheScreen();
  expect(api.items.rows).toHaveLength(25);
});

it("says why nothing can be added offline", async () => {
  await renderApp(createApiWithResult());
  await screen.findByText("Add to collection");
  act(() => onlineManager.setOnline(false));

  await pressControl("Add to collection");

  expect(await screen.findByText(/Connect to change your collection/)).toBeOnTheScreen();
});
