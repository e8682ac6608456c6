import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { Markdown } from "./Markdown";

import { FONT_FAMILIES } from "@/constants/fonts";
import { pressControl } from "@/dev/testing/actions";
import { renderComponent } from "@/dev/testing/renderComponent";

function renderMarkdown(source: string) {
  renderComponent(<Markdown source={source} />);
}

it("renders a heading", () => {
  renderMarkdown("## Start dry");

  expect(screen.getByRole("heading", { name: "Start dry" })).toBeOnTheScreen();
});

it.each([
  ["Keep **halite** dry.", { fontFamily: FONT_FAMILIES.bold }],
  ["**halite**, which is salt, dissolves.", { fontFamily: FONT_FAMILIES.bold }],
  ["Keep *halite* dry.", { fontFamily: "system-ui", fontStyle: "italic" }],
  ["## Keep *halite* dry", { fontStyle: "italic", fontWeight: "700", fontSize: 20 }],
] as const)("styles the emphasis in %j", (source, expectedStyle) => {
  renderMarkdown(source);

  expect(screen.getByText("halite")).toHaveStyle(expectedStyle);
});

it("renders a quote without its marker", () => {
  renderMarkdown("> Ask who dug it.");

  expect(screen.getByText("Ask who dug it.")).toBeOnTheScreen();
});

it.each([
  ["- Dust\n- Rinse", "•Dust•Rinse"],
  ["3. Dust\n3. Rinse", "3.Dust4.Rinse"],
  ["1. Dust\n   - Gently", "1.Dust•Gently"],
])("marks the items of the list %j", (source, expectedText) => {
  renderMarkdown(source);

  expect(screen.root).toHaveTextContent(expectedText);
});

it.each(["https://example.com/report?a=1&b=2", "http://example.com"])(
  "opens %s in the in-app browser",
  async (url) => {
    renderMarkdown(`Read [the **full** report](${url}).`);

    await pressControl("the full report", "link");

    expect(openBrowserAsync).toHaveBeenCalledWith(url);
  },
);

it.each(["javascript:alert(1)", "druzy://plans", "tel:123", "/articles"])(
  "shows a link to %s as plain text",
  (url) => {
    renderMarkdown(`Read [the report](${url}).`);

    expect(screen.getByText("Read the report.").children).toEqual(["Read ", "the report", "."]);
  },
);

it.each(["<script>alert(1)</script>", "Some <b>bold</b> words", 'Pyrite & "fool\'s gold" < 7'])(
  "shows %s as typed",
  (source) => {
    renderMarkdown(source);

    expect(screen.getByText(source)).toBeOnTheScreen();
  },
);

it("shows an image's description in place of the image", () => {
  renderMarkdown("![A geode](https://example.com/geode.jpg)");

  expect(screen.root).toHaveTextContent("A geode");
});
