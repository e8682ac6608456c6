import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

let api;

beforeEach(() => {
  api = new FakeApi();
});

async function openCompose() {
  const { services } = await renderApp({ api, path: "community" });
  await pressControl("New post");
  return services;
}

async function writeDraft(source = "gallery") {
  const services = await openCompose();
  await pressControl(`Photo from ${source}`);
  await fillField("Caption", "Blue flash");
  return services;
}

async function sharePost() {
  await pressControl("Share");
  await screen.findByRole("button", { name: "Open post by Mara" });
}

async function shareWithLostResponse() {
  api.dropNextResponse("POST /posts");
  await pressControl("Share");
  await screen.findByText("Your draft is still here.");
}

function addItem() {
  const fields = { crystalId: api.crystals.add().id, photos: [api.photos.add()] };
  return api.items.add({ ...fields, notes: "A gift", intention: "calm", storageLocation: "shelf" });
}

it.each(["camera", "gallery"])("shows a photo from the %s in the feed", async (source) => {
  await writeDraft(source);

  await sharePost();

  expect(screen.getByText("Blue flash")).toBeOnTheScreen();
});

it("tags a photo from the collection with its item's crystal", async () => {
  const { photos, crystalId } = addItem();
  await openCompose();
  await pressControl("Photo from collection");
  await pressControl(/Photo 1 of 1/, "option");

  await sharePost();

  expect(api.posts.rows).toMatchObject([{ photoId: photos[0].id, crystalId }]);
});

it("keeps the tag when the photo is of an unidentified stone", async () => {
  const crystal = api.crystals.add({ name: "Amethyst" });
  api.items.add({ photos: [api.photos.add()] });
  await openCompose();
  await pressControl(/^Crystal tag:/);
  await pressControl(/^Amethyst/, "option");

  await pressControl("Photo from collection");
  await pressControl(/Photo 1 of 1/, "option");
  await sharePost();

  expect(api.posts.rows).toMatchObject([{ crystalId: crystal.id }]);
});

it("previews the photo without cropping it", async () => {
  await writeDraft();

  expect(screen.getByLabelText("The photo to share")).toHaveProp("contentFit", "contain");
});

it("shares only an item's photo and crystal from its detail", async () => {
  const { id, photos, crystalId } = addItem();
  await renderApp({ api, path: `items/${id}` });
  await pressControl("Share to community");

  await sharePost();

  expect(api.getRequests("POST /posts")[0].body).toEqual({
    id: expect.any(String),
    photoId: photos[0].id,
    crystalId,
    caption: "",
  });
});

it("asks for a photo", async () => {
  await openCompose();

  await pressControl("Share");

  expect(await screen.findByText("Add a photo to share.")).toBeOnTheScreen();
});

it("counts the caption's characters", async () => {
  await writeDraft();

  expect(screen.getByText("10/500")).toBeOnTheScreen();
});

it("refuses a caption of 501 characters", async () => {
  await writeDraft();
  await fillField("Caption", "a".repeat(501));

  await pressControl("Share");

  expect(await screen.findByText("Use at most 500 characters.")).toBeOnTheScreen();
});

it("keeps the draft when offline", async () => {
  await writeDraft();
  api.isReachable = false;

  await pressControl("Share");
  await screen.findByText("You're offline");

  expect(screen.getByDisplayValue("Blue flash")).toBeOnTheScreen();
});

it("repeats a failed post with the same ID", async () => {
  api.refuseRoute("POST /posts");
  await writeDraft();
  await pressControl("Share");
  await screen.findByText("Your draft is still here.");
  api.restoreRoute("POST /posts");

  await sharePost();

  const [firstRequest, secondRequest] = api.getRequests("POST /posts");
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it("publishes only the latest draft when an earlier response was lost", async () => {
  await writeDraft();
  await shareWithLostResponse();

  await fillField("Caption", "Green flash");
  await sharePost();

  expect(api.posts.rows).toMatchObject([{ caption: "Green flash" }]);
});

it("publishes only the latest draft when its replacement's response was lost too", async () => {
  await writeDraft();
  await shareWithLostResponse();
  await fillField("Caption", "Green flash");
  jest.spyOn(api.posts, "add").mockImplementationOnce((replacement) => {
    api.dropNextResponse("POST /posts");
    return api.posts.add(replacement);
  });
  await pressControl("Share");
  await screen.findByText("Your draft is still here.");

  await fillField("Caption", "Gold flash");
  await sharePost();

  expect(api.posts.rows).toMatchObject([{ caption: "Gold flash" }]);
});

it("asks before discarding a draft", async () => {
  const services = await writeDraft();

  await pressControl("Close");
  await pressAlertButton(services, "Keep editing");

  expect(screen.getByDisplayValue("Blue flash")).toBeOnTheScreen();
});

it("has the guidelines accepted before the first post", async () => {
  api.user.hasAcceptedGuidelines = false;
  await openCompose();

  await pressControl("Agree and continue");
  await screen.findByLabelText("Caption");

  expect(api.user.hasAcceptedGuidelines).toBe(true);
});

it("lets a suspended author write to support", async () => {
  api.user.isSuspended = true;
  await openCompose();

  await pressControl("Contact support");

  expect(openURL).toHaveBeenCalledWith(
    "mailto:support@example.com?subject=My%20suspension%20from%20posting",
  );
});

it("shows the support address on a phone with no mail app", async () => {
  api.user.isSuspended = true;
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No activity handles mailto"));
  const { showAlert } = await openCompose();

  await pressControl("Contact support");

  expect(showAlert).toHaveBeenCalledWith(
    "Write to us",
    expect.stringMatching("support@example.com"),
  );
});
