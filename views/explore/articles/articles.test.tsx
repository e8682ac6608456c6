import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import type { Article } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { buildCrystalPhoto } from "@/dev/api/crystals";
import { buildPhoto } from "@/dev/api/photos";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

const INDUSTRY_FIELDS = {
  title: "The amber rush",
  kind: "industry",
  sourceOrg: "Example Institute",
  sourceUrl: "https://example.com/report",
} as const;
const GUIDE_PHOTO = buildCrystalPhoto({ author: "A. Photographer" });

let api: FakeApi;

beforeEach(() => {
  api = new FakeApi();
});

describe("the reader", () => {
  async function openArticle(fields: Partial<Article>) {
    const article = api.articles.add(fields);
    await renderApp({ api, isSignedIn: false, path: `articles/${article.id}` });
    await screen.findByRole("heading", { name: article.title });
  }

  it("shows the kind, reading time and date", async () => {
    await openArticle({ readingMinutes: 3, publishedAt: new Date(2027, 0, 5).toISOString() });

    expect(screen.getByText("News · 3 min · 5 January 2027")).toBeOnTheScreen();
  });

  it("marks an industry article as Druzy's summary of its source", async () => {
    await openArticle(INDUSTRY_FIELDS);

    expect(screen.getByText(/^Druzy's summary.*Example Institute$/s)).toBeOnTheScreen();
  });

  it("opens the source in the in-app browser", async () => {
    await openArticle(INDUSTRY_FIELDS);

    await pressControl("Read the original");

    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/report");
  });

  it("credits the guide's photo when it is the cover", async () => {
    await openArticle({ coverCrystalId: api.crystals.add({ photos: [GUIDE_PHOTO] }).id });

    expect(await screen.findByText(/A\. Photographer/)).toBeOnTheScreen();
  });

  it("prefers the editor's cover photo to the guide's", async () => {
    const crystal = api.crystals.add({ photos: [GUIDE_PHOTO] });

    await openArticle({ coverCrystalId: crystal.id, coverPhoto: buildPhoto() });
    await screen.findByText("In the guide");

    expect(screen.getByRole("button", { name: /^Enlarge photo/ })).toBeOnTheScreen();
    expect(screen.queryByText(/A\. Photographer/)).toBeNull();
  });

  it("returns to the first article from the next one", async () => {
    api.articles.add({ title: "Second article" });
    await openArticle({ title: "First article" });
    await pressControl(/^Second article/);

    await pressControl("Back");

    expect(await screen.findByRole("heading", { name: "First article" })).toBeOnTheScreen();
  });

  it("says when a listed article has since been removed", async () => {
    const article = api.articles.add({ title: "Old news" });
    await renderApp({ api });
    await screen.findByText("Old news");
    api.articles.delete(article.id);

    await pressControl(/^Old news/);

    expect(await screen.findByText("This article isn't available")).toBeOnTheScreen();
  });
});

describe("the list of all articles", () => {
  beforeEach(async () => {
    api.articles.add(INDUSTRY_FIELDS);
    api.articles.add({ kind: "tip", title: "Keep selenite dry" });
    await renderApp({ api, isSignedIn: false });
    await pressControl("See all", "link");
  });

  it("filters by kind", async () => {
    await pressControl("Tips", "tab");

    expect(await screen.findByText("Keep selenite dry")).toBeOnTheScreen();
    expect(screen.queryByText("The amber rush")).toBeNull();
  });

  it("searches once typing pauses", async () => {
    await fillField("Search articles and tips", "op");
    await fillField("Search articles and tips", "opal ");
    await screen.findByText("Nothing matches that search");

    const searches = api.getRequests("GET /articles").map(({ query }) => query.search);
    expect(searches.filter(Boolean)).toEqual(["opal"]);
  });
});

it("lists only industry articles in Explore, each with its source", async () => {
  api.articles.add(INDUSTRY_FIELDS);
  api.articles.add({ title: "How geodes form" });

  await renderApp({ api, isSignedIn: false, path: "explore?section=industry" });

  expect(await screen.findByText("Source: Example Institute")).toBeOnTheScreen();
  expect(screen.queryByText("How geodes form")).toBeNull();
});
