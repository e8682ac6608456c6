import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";

import { FakeApi } from "@/dev/api/FakeApi";
import { buildPost } from "@/dev/api/community";
import { fillField, openDeepLink, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

let api;

beforeEach(() => {
  api = new FakeApi();
});

function openFeed(options = {}) {
  return renderApp({ api, path: "community", ...options });
}

function stallLikeRequests(request) {
  const isLike = request.method === "POST" && request.url.endsWith("/like");
  return isLike ? new Promise(() => {}) : api.fetch(request);
}

describe("reading", () => {
  it("shows a post to a guest", async () => {
    api.posts.add({ caption: "Blue flash" });

    await openFeed({ isSignedIn: false });

    expect(await screen.findByText("Blue flash")).toBeOnTheScreen();
  });

  it("asks for the next page with the cursor of the last one", async () => {
    api.posts.add({ caption: "Older post" });
    jest.spyOn(api.posts, "getPage").mockReturnValueOnce({ next: "abc", results: [buildPost()] });

    await openFeed();
    await screen.findByText("Older post");

    expect(api.getRequests("GET /posts").map(({ query }) => query)).toEqual([
      {},
      { cursor: "abc" },
    ]);
  });

  it("recovers from a failed load with Retry", async () => {
    api.refuseRoute("GET /posts");
    await openFeed();
    await screen.findByText("This didn't load");
    api.restoreRoute("GET /posts");

    await pressControl("Retry");

    expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
  });

  it("opens the guide from a post's tag", async () => {
    const crystal = api.crystals.add();
    api.posts.add({ crystalId: crystal.id });
    await openFeed();

    await pressControl(crystal.name);

    expect(await screen.findByText(crystal.description)).toBeOnTheScreen();
  });

  async function openDeletedPost() {
    const post = api.posts.add();
    await openFeed();
    await screen.findByText(post.caption);
    api.posts.delete(post.id);
    await pressControl("Open post by Juno");
  }

  it("replaces a deleted post and its menu with a notice", async () => {
    await openDeletedPost();

    expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Options for post/ })).toBeNull();
  });

  it("removes a post from the feed when its detail is not found", async () => {
    await openDeletedPost();

    await pressControl("See other posts");

    expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
  });

  it("acceptance check 10: a post that three users reported leaves the feed", async () => {
    const post = api.posts.add();
    await openFeed();
    await screen.findByText(post.caption);
    api.posts.update(post.id, { status: "hidden", reportCount: 3 });

    await act(async () => fireEvent(screen.getByTestId("paged-list"), "refresh"));

    expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
  });

  it.each([
    ["New post", "button"],
    ["Like, 0 likes", "button"],
    ["Options for post by Juno", "button"],
    ["My posts", "checkbox"],
  ])("asks a guest who presses %s to sign in", async (name, role) => {
    api.posts.add();
    await openFeed({ isSignedIn: false });

    await pressControl(name, role);

    expect(await screen.findByText("Welcome to Druzy")).toBeOnTheScreen();
  });
});

describe("after a change in Profile", () => {
  async function openProfileFromFeed() {
    const post = api.posts.add({ userId: api.user.id, authorName: "Mara" });
    const { services } = await openFeed();
    await screen.findByText(post.caption);
    await openDeepLink("profile");
    return { post, services };
  }

  it("shows the new display name on the user's posts", async () => {
    const { post } = await openProfileFromFeed();
    await pressControl("Change display name");
    await fillField("Display name", "Mara Quartz");
    post.authorName = "Mara Quartz";

    await pressControl("Save");
    await screen.findByText("Your display name is saved.");
    await pressControl("Back");

    expect(
      await screen.findByRole("button", { name: "Open post by Mara Quartz" }),
    ).toBeOnTheScreen();
  });

  it("acceptance check 12: shows no cached post of the deleted account", async () => {
    const { post, services } = await openProfileFromFeed();
    await pressControl("Delete account");
    await pressControl("Delete my account");
    api.posts.delete(post.id);

    await pressAlertButton(services, "Delete");
    await screen.findByText("Your account has been deleted.");
    await openDeepLink("community");

    expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  it("narrows the feed to a chosen crystal", async () => {
    api.crystals.add({ name: "Amethyst" });
    api.posts.add();
    await openFeed();

    await pressControl("Crystal");
    await pressControl(/Amethyst/, "option");

    expect(await screen.findByText("No posts tagged Amethyst yet")).toBeOnTheScreen();
  });

  it("marks a hidden post among the user's own", async () => {
    api.posts.add({ userId: api.user.id, status: "hidden" });
    await openFeed();

    await pressControl("My posts", "checkbox");

    expect(await screen.findByText("Under review")).toBeOnTheScreen();
  });
});

describe("likes", () => {
  it("shows a like before the server answers", async () => {
    api.posts.add({ likeCount: 4 });
    await openFeed({ services: { fetch: stallLikeRequests } });

    await pressControl("Like, 4 likes");

    expect(await screen.findByLabelText("Unlike, 5 likes")).toBeOnTheScreen();
  });

  it("queues an unlike until the like has a response", async () => {
    api.posts.add();
    await openFeed({ services: { fetch: stallLikeRequests } });

    await pressControl("Like, 0 likes");
    await pressControl("Unlike, 1 like");
    await screen.findByLabelText("Like, 0 likes");

    expect(api.getRequests("DELETE /posts/{id}/like")).toEqual([]);
  });

  it("gives a light haptic", async () => {
    api.posts.add();
    await openFeed();

    await pressControl("Like, 0 likes");

    expect(Haptics.impactAsync).toHaveBeenCalledWith("light");
  });

  it("rolls a refused like back", async () => {
    api.posts.add({ likeCount: 4 });
    api.refuseRoute("POST /posts/{id}/like", { status: 503, message: "Try again soon." });
    await openFeed();

    await pressControl("Like, 4 likes");
    await screen.findByText("Try again soon.");

    expect(await screen.findByLabelText("Like, 4 likes")).toBeOnTheScreen();
  });

  it("shows an unlike from the post's detail in the feed", async () => {
    api.posts.add({ isLiked: true, likeCount: 5 });
    await openFeed();
    await pressControl("Open post by Juno");

    await pressControl("Unlike, 5 likes");
    await pressControl("Back");

    expect(await screen.findByRole("button", { name: "Like, 4 likes" })).toBeOnTheScreen();
  });
});
