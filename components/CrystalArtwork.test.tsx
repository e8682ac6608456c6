import { render, screen } from "@testing-library/react-native";
import { useColorScheme } from "react-native";

import { CrystalArtwork } from "./CrystalArtwork";

import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";
import { buildArtworkSvg } from "@/utils/artwork/buildArtworkSvg";
import { createPalette } from "@/utils/artwork/palette";

const { amethyst } = FEATURED_ARTWORK;

function getHiddenElement(testId) {
  return screen.getByTestId(testId, { includeHiddenElements: true });
}

beforeEach(() => {
  jest.mocked(useColorScheme).mockReturnValue("light");
});

it("passes the SVG to the image as a Base64 data URI", () => {
  const expectedSvg = buildArtworkSvg({ ...amethyst, colourScheme: "light", hasBackdrop: true });

  render(<CrystalArtwork {...amethyst} />);

  expect(getHiddenElement("crystal-artwork-image")).toHaveProp("source", [
    { uri: `data:image/svg+xml;base64,${btoa(expectedSvg)}` },
  ]);
});

it.each(["light", "dark"])("fills its parent with the %s backdrop colour", (colourScheme) => {
  jest.mocked(useColorScheme).mockReturnValue(colourScheme);

  render(<CrystalArtwork {...amethyst} />);

  expect(getHiddenElement("crystal-artwork")).toHaveStyle({
    backgroundColor: createPalette(amethyst.artwork, colourScheme).backdrop,
  });
});

it("is transparent without a backdrop", () => {
  render(<CrystalArtwork {...amethyst} hasBackdrop={false} />);

  expect(getHiddenElement("crystal-artwork")).toHaveStyle({ backgroundColor: "transparent" });
});

it("is hidden from screen readers", () => {
  render(<CrystalArtwork {...amethyst} />);

  expect(screen.queryByTestId("crystal-artwork-image")).toBeNull();
});
