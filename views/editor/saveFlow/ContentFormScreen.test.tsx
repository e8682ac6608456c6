import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderEditor } from "@/dev/testing/renderEditor";

const CREATE_ROUTE = "POST /listings";
const UPDATE_ROUTE = "PATCH /listings/{id}";
const THEIR_VERSION = "2027-01-09T10:00:00Z";

async function renameListing() {
  const api = new FakeApi();
  const listing = api.listings.add({ name: "Old name" });
  const services = await renderEditor(api, "Directory listings", /^Old name/);
  await fillField("Name", "My name");
  return { api, listing, services };
}

async function fillNewListing() {
  const api = new FakeApi();
  await renderEditor(api, "Directory listings", "New listing");
  await fillField("Name", "My name");
  await fillField("Coordinates", "51.5, -0.1");
  return api;
}

async function failCreate() {
  const api = await fillNewListing();
  api.refuseRoute(CREATE_ROUTE);
  await pressControl("Save");
  await screen.findByText("Your changes are still here.");
  api.restoreRoute(CREATE_ROUTE);
  return api;
}

async function causeConflict() {
  const { api, listing, services } = await renameListing();
  api.listings.update(listing.id, { hours: "Their hours", updatedAt: THEIR_VERSION });
  api.refuseRoute(UPDATE_ROUTE, { status: 409, code: "edit_conflict" });
  await pressControl("Save");
  await screen.findByRole("button", { name: "Save mine" });
  api.restoreRoute(UPDATE_ROUTE);
  return { api, services };
}

function findListRow(name: RegExp) {
  return screen.findByRole("button", { name });
}

describe("saving", () => {
  it("returns to a list that shows the new row", async () => {
    await fillNewListing();

    await pressControl("Save");

    expect(await findListRow(/^My name/)).toBeOnTheScreen();
  });

  it("sends the version that the form started from", async () => {
    const { api, listing } = await renameListing();
    const { updatedAt } = listing;
    api.listings.update(listing.id, { updatedAt: THEIR_VERSION });

    await pressControl("Save");

    await findListRow(/^My name/);
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { updatedAt } }]);
  });

  it("repeats a failed create with the same ID", async () => {
    const api = await failCreate();

    await pressControl("Save");

    await findListRow(/^My name/);
    const id = api.listings.rows[0]?.id;
    expect(api.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { id } }, { body: { id } }]);
  });

  it("follows a repeated create with an update of the later changes", async () => {
    const api = await failCreate();

    await fillField("Name", "Later name");
    await pressControl("Save");

    await findListRow(/^Later name/);
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { name: "Later name" } }]);
  });

  it.each([
    ["name", "Name"],
    ["lat", "Coordinates"],
  ])("shows a server error for %s at the field %s", async (fieldName, label) => {
    const { api } = await renameListing();
    api.refuseRoute(UPDATE_ROUTE, { status: 400, fields: { [fieldName]: ["Not allowed."] } });

    await pressControl("Save");

    await screen.findByText("Not allowed.");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `${label}: Not allowed.`,
    );
  });

  it("keeps the text when the phone is offline", async () => {
    const { api } = await renameListing();
    api.isReachable = false;

    await pressControl("Save");

    await screen.findByText("Your changes are still here.");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("My name");
  });

  it("saves as a new row after another editor has deleted it", async () => {
    const { api, listing } = await renameListing();
    api.listings.delete(listing.id);
    await pressControl("Save");
    await screen.findByText("Save again to add it as a new listing.");

    await pressControl("Save");

    expect(await findListRow(/^My name/)).toBeOnTheScreen();
  });
});

describe("an edit conflict", () => {
  it("keeps the editor's text", async () => {
    await causeConflict();

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("My name");
  });

  it("names the fields that the other editor changed", async () => {
    await causeConflict();

    expect(screen.getByText(/^Another editor changed “Opening hours” while/)).toBeOnTheScreen();
  });

  it("saves over the other version once confirmed", async () => {
    const { api, services } = await causeConflict();

    await pressControl("Save mine");
    await pressAlertButton(services, "Replace");

    await findListRow(/^My name/);
    expect(api.getRequests(UPDATE_ROUTE).at(-1)?.body).toMatchObject({ updatedAt: THEIR_VERSION });
  });

  it("loads the other version once confirmed", async () => {
    const { services } = await causeConflict();

    await pressControl("Load theirs");
    await pressAlertButton(services, "Load");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Old name");
    expect(screen.getByLabelText("Opening hours")).toHaveDisplayValue("Their hours");
  });
});

describe("leaving", () => {
  it("asks before discarding changes", async () => {
    const { services } = await renameListing();

    await pressControl("Back");

    expect(jest.mocked(services.showAlert).mock.lastCall?.[0]).toBe("Discard changes?");
  });

  it("deletes a row once confirmed, even with unsaved changes", async () => {
    const { services } = await renameListing();

    await pressControl("Delete listing");
    await pressAlertButton(services, "Delete");

    expect(await screen.findByText("No listings yet")).toBeOnTheScreen();
  });
});

it("says when a listed row has since been deleted", async () => {
  const api = new FakeApi();
  const listing = api.listings.add({ name: "Old name" });
  await renderEditor(api, "Directory listings");
  await findListRow(/^Old name/);
  api.listings.delete(listing.id);

  await pressControl(/^Old name/);

  expect(await screen.findByText("This listing is gone")).toBeOnTheScreen();
});
