import { screen } from "@testing-library/react-native";
import { Theme } from "tamagui";

import { CrystalArtwork } from "./CrystalArtwork";

import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";
import { renderComponent } from "@/dev/testing/renderComponent";
import { buildArtworkSvg } from "@/utils/artwork/buildArtworkSvg";
import { createPalette } from "@/utils/artwork/palette";

const { amethyst } = FEATURED_ARTWORK;

function getHiddenElement(testId) {
  return screen.getByTestId(testId, { includeHiddenElements: true });
}

it("passes the SVG to the image as a Base64 data URI", () => {
  const expectedSvg = buildArtworkSvg({ ...amethyst, colourScheme: "light", hasBackdrop: true });

  renderComponent(<CrystalArtwork {...amethyst} />);

  expect(getHiddenElement("crystal-artwork-image")).toHaveProp("source", [
    { uri: `data:image/svg+xml;base64,${btoa(expectedSvg)}` },
  ]);
});

it.each(["light", "dark"] as const)(
  "fills its parent with the %s backdrop colour",
  (colourScheme) => {
    renderComponent(
      <Theme name={colourScheme}>
        <CrystalArtwork {...amethyst} />
      </Theme>,
    );

    expect(getHiddenElement("crystal-artwork")).toHaveStyle({
      backgroundColor: createPalette(amethyst.artwork, colourScheme).backdrop,
    });
  },
);

it("is transparent without a backdrop", () => {
  renderComponent(<CrystalArtwork {...amethyst} hasBackdrop={false} />);

  expect(getHiddenElement("crystal-artwork")).toHaveStyle({ backgroundColor: "transparent" });
});

it("is hidden from screen readers", () => {
  renderComponent(<CrystalArtwork {...amethyst} />);

  expect(screen.queryByTestId("crystal-artwork-image")).toBeNull();
});
