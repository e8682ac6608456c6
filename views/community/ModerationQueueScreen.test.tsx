import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

let api;

beforeEach(() => {
  api = new FakeApi();
  api.user.role = "editor";
});

function openQueue() {
  return renderApp({ api, path: "editor/moderation" });
}

it("shows how often each reason was given", async () => {
  api.posts.add({ reportCount: 2, reasonCounts: [{ reason: "spam", count: 2 }] });

  await openQueue();

  expect(await screen.findByText("Spam × 2")).toBeOnTheScreen();
});

it.each([
  ["Restore", "hidden"],
  ["Keep", "visible"],
])("%s takes a %s post out of the queue", async (buttonName, status) => {
  api.posts.add({ status, reportCount: 1 });
  await openQueue();

  await pressControl(buttonName);

  expect(await screen.findByText("All clear")).toBeOnTheScreen();
});

it("keeps a post in the queue once it is hidden", async () => {
  api.posts.add({ reportCount: 1 });
  await openQueue();

  await pressControl("Hide");

  expect(await screen.findByText("Hidden")).toBeOnTheScreen();
});

it("removes a post after a confirmation", async () => {
  api.posts.add({ status: "hidden" });
  const { services } = await openQueue();

  await pressControl("Remove");
  await pressAlertButton(services, "Remove");
  await screen.findByText("All clear");

  expect(api.posts.rows).toEqual([]);
});

it("shows a refused action's code inline", async () => {
  api.posts.add({ status: "hidden" });
  api.refuseRoute("POST /posts/{id}/restore", { status: 404, code: "not_found" });
  await openQueue();

  await pressControl("Restore");

  expect(await screen.findByText("not_found")).toBeOnTheScreen();
});

it("suspends a post's author after a confirmation", async () => {
  const { userId } = api.posts.add({ status: "hidden" });
  const { services } = await openQueue();

  await pressControl("Suspend author", "link");
  await pressAlertButton(services, "Suspend");
  await screen.findByText("Juno can no longer post");

  expect(api.suspendedAuthors.rows).toMatchObject([{ id: userId }]);
});

it("lifts a suspension", async () => {
  api.suspendedAuthors.add();
  await openQueue();
  await pressControl("Suspended authors", "tab");

  await pressControl("Reinstate: Juno");

  expect(await screen.findByText("Nobody is suspended")).toBeOnTheScreen();
});
