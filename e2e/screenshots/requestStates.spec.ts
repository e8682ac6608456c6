import { randomUUID } from "node:crypto";

import { signInSampleUser } from "../support/api";
import { fillField, openApp, pressControl, stubResponses, test } from "../support/app";
import { openCollectionMenuItem } from "../support/csvFiles";
import { captureRequestStates, captureText } from "../support/screenshots";

import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

const UNKNOWN_ID = randomUUID();
const EMPTY_PAGE = { next: null, results: [] };

function buildMenuScreen(name, label, fields) {
  const navigate = (page) => openCollectionMenuItem(page, label);
  return { name, path: "/collection", apiPath: "/items", navigate, ...fields };
}

function buildEditorScreen(name, apiPath, buttonNames, emptyText = null) {
  async function navigate(page) {
    for (const buttonName of buttonNames) await pressControl(page, buttonName);
  }
  return { name, path: "/editor", apiPath, email: SAMPLE_EMAILS.editor, navigate, emptyText };
}

/**
 * Every screen that downloads its content from `apiPath`. It opens at `path`, then `navigate` runs.
 * One with an empty state shows `emptyText` when it receives `emptyBody`.
 */
const SCREENS = [
  { name: "home/feed", path: "/", apiPath: "/{articles,articles/daily-tip,horoscopes/latest}" },
  { name: "identify/result", path: `/identifications/${UNKNOWN_ID}`, apiPath: "/identifications/" },
  {
    name: "identify/history",
    path: "/identify",
    apiPath: "/identifications",
    navigate: (page) => pressControl(page, "History"),
    emptyText: "Nothing identified yet",
  },
  { name: "collection/grid", path: "/collection", apiPath: "/items", emptyText: "No crystals yet" },
  { name: "collection/item", path: `/items/${UNKNOWN_ID}`, apiPath: "/items" },
  {
    name: "collection/add",
    path: "/collection",
    apiPath: "/items",
    navigate: (page) => pressControl(page, "Add a stone"),
  },
  buildMenuScreen("collection/categories", "Categories", {
    apiPath: "/categories",
    emptyBody: [],
    emptyText: "No categories yet",
  }),
  buildMenuScreen("catalogue/care", "Care overview", { emptyText: "Nothing to look after yet" }),
  buildMenuScreen("catalogue/labels", "Print labels", { emptyText: "Nothing to label yet" }),
  buildMenuScreen("catalogue/export", "Export everything", { emptyText: "Nothing to export yet" }),
  { name: "guide/list", path: "/guide", apiPath: "/crystals" },
  { name: "guide/entry", path: `/crystals/${UNKNOWN_ID}`, apiPath: "/crystals" },
  { name: "community/feed", path: "/community", apiPath: "/posts", emptyText: "No posts yet" },
  { name: "community/post", path: `/posts/${UNKNOWN_ID}`, apiPath: "/posts/" },
  {
    name: "community/compose",
    path: "/community",
    apiPath: "/account",
    navigate: (page) => pressControl(page, "New post"),
  },
  {
    name: "community/blocked-users",
    path: "/profile",
    apiPath: "/authors/blocked",
    navigate: (page) => pressControl(page, "Blocked users"),
    emptyText: "You haven't blocked anyone",
  },
  {
    name: "community/moderation",
    path: "/editor/moderation",
    apiPath: "/queued-posts",
    email: SAMPLE_EMAILS.editor,
    emptyText: "All clear",
  },
  {
    name: "community/moderation-suspended",
    path: "/editor/moderation",
    apiPath: "/authors/suspended",
    email: SAMPLE_EMAILS.editor,
    navigate: (page) => pressControl(page, "Suspended authors", "tab"),
    emptyText: "Nobody is suspended",
  },
  { name: "directory/list", path: "/explore", apiPath: "/listings", emptyText: "No listings" },
  { name: "directory/listing", path: `/listings/${UNKNOWN_ID}`, apiPath: "/listings/" },
  {
    name: "directory/city-sheet",
    path: "/explore",
    apiPath: "/cities",
    navigate: async (page) => {
      await pressControl(page, "Location: Near you");
      await fillField(page, "Search for a city", "portland");
    },
  },
  {
    name: "vendors/list",
    path: "/explore?section=vendors",
    apiPath: "/vendors",
    emptyText: "No vendors yet",
  },
  { name: "vendors/detail", path: `/vendors/${UNKNOWN_ID}`, apiPath: "/vendors/" },
  {
    name: "articles/industry",
    path: "/explore?section=industry",
    apiPath: "/articles",
    emptyText: "No industry articles yet",
  },
  {
    name: "articles/all",
    path: `/articles/${UNKNOWN_ID}`,
    apiPath: "/articles",
    navigate: (page) => pressControl(page, "See all articles"),
    emptyText: "Check back soon.",
  },
  { name: "articles/reader", path: `/articles/${UNKNOWN_ID}`, apiPath: `/articles/${UNKNOWN_ID}` },
  {
    name: "horoscopes/list",
    path: "/explore?section=horoscopes",
    apiPath: "/horoscopes/latest",
    emptyBody: [],
    emptyText: "No horoscopes yet",
  },
  { name: "profile/account", path: "/profile", apiPath: "/account" },
  buildEditorScreen("editor/home", "/identification-statistics", []),
  buildEditorScreen("editor/entries", "/crystals", ["Guide entries"]),
  buildEditorScreen("editor/articles", "/articles", ["Articles"], "No articles yet"),
  buildEditorScreen("editor/horoscopes", "/horoscopes", ["Horoscopes"], "0 of 12 written"),
  buildEditorScreen("editor/listings", "/listings", ["Directory listings"], "No listings yet"),
  buildEditorScreen("editor/vendors", "/vendors", ["Vendors"], "No vendors yet"),
  // The five editor forms share these states.
  buildEditorScreen("editor/form", "/vendors/", ["Vendors", /^Sample Lapidary/]),
  buildEditorScreen("editor/references", "/reference-photos", [
    "Guide entries",
    /^Acanthite/,
    /^Reference photos/,
  ]),
];

async function openScreen(page, { path, navigate, email = SAMPLE_EMAILS.newUser }) {
  await openApp(page, path, await signInSampleUser(email));
  await navigate?.(page);
}

test.use({ permissions: ["geolocation"], geolocation: { latitude: 51.52, longitude: -0.15 } });
test.describe.configure({ mode: "parallel" });

for (const screen of SCREENS) {
  test(`${screen.name}: loading, error and offline`, ({ page }) =>
    captureRequestStates(page, screen, () => openScreen(page, screen)));
}

for (const screen of SCREENS.filter(({ emptyText }) => emptyText)) {
  test(`${screen.name}: empty`, async ({ page }) => {
    await stubResponses(page, screen.apiPath, screen.emptyBody ?? EMPTY_PAGE);
    await openScreen(page, screen);
    await captureText(page, screen.emptyText, `${screen.name}-empty`);
  });
}
