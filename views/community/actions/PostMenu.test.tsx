import { screen, within } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

let api;

beforeEach(() => {
  api = new FakeApi();
});

async function pressMenuRow(name, path = "community") {
  const { services } = await renderApp({ api, path });
  await pressControl("Options for post by Juno");
  await pressControl(name);
  return services;
}

async function reportAsSpam() {
  await pressMenuRow(/Report post/);
  await pressControl(/Spam/, "option");
  await pressControl("Send report");
}

it("sends a report with its reason", async () => {
  const { id } = api.posts.add();

  await reportAsSpam();
  await screen.findByText(/An editor will take a look/);

  expect(api.getRequests("POST /posts/{id}/report")).toMatchObject([
    { path: { id }, body: { reason: "spam" } },
  ]);
});

it("takes a reported post out of the feed at once", async () => {
  api.posts.add();

  await reportAsSpam();

  expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
});

it("shows a refused report's code inline", async () => {
  api.posts.add();
  api.refuseRoute("POST /posts/{id}/report", { status: 429, code: "throttled" });

  await reportAsSpam();

  const sheet = within(screen.getByLabelText("What's wrong with it?"));
  expect(await sheet.findByText("throttled")).toBeOnTheScreen();
});

it("deletes the user's own post after a confirmation", async () => {
  api.posts.add({ userId: api.user.id });
  const services = await pressMenuRow(/Delete post/);

  await pressAlertButton(services, "Delete");

  expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
});

it("reports a failure that arrives after the menu was closed", async () => {
  api.posts.add({ userId: api.user.id });
  const services = await pressMenuRow(/Delete post/);
  services.fetch = () => new Promise((_resolve, reject) => setTimeout(reject, 1000));
  await pressAlertButton(services, "Delete");

  await pressControl("Close");

  expect(await screen.findByText("That didn't go through. You're offline")).toBeOnTheScreen();
});

it("keeps the post when its deletion is cancelled", async () => {
  api.posts.add({ userId: api.user.id });
  const services = await pressMenuRow(/Delete post/);

  await pressAlertButton(services, "Cancel");

  expect(api.getRequests("DELETE /posts/{id}")).toEqual([]);
});

it("closes the detail of a deleted post", async () => {
  const { id } = api.posts.add({ userId: api.user.id });
  const services = await pressMenuRow(/Delete post/, `posts/${id}`);

  await pressAlertButton(services, "Delete");

  expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
});

it("takes all of a blocked author's posts out of the feed", async () => {
  const { userId } = api.posts.add();
  api.posts.add({ userId, authorName: "Juno's earlier name" });
  const services = await pressMenuRow(/Block author/);

  await pressAlertButton(services, "Block");

  expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
});

it("unblocks an author from Profile", async () => {
  api.blockedAuthors.add();
  await renderApp({ api, path: "profile" });
  await pressControl(/Blocked/);

  await pressControl("Unblock: Juno");

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it("lets an editor hide a post", async () => {
  api.user.role = "editor";
  const post = api.posts.add();

  await pressMenuRow(/Hide post/);
  await screen.findByText("No posts yet");

  expect(post.status).toBe("hidden");
});
