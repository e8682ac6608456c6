import { buildArtworkSvg } from "./buildArtworkSvg";

const SHAPES = [
  "cluster",
  "point",
  "column",
  "blade",
  "cubes",
  "tumbled",
  "slice",
  "geode",
  "botryoidal",
];
const PATTERNS = ["plain", "cloudy", "striped", "speckled", "veined"];
const SUPPORTED_TAGS = [
  "svg",
  "defs",
  "g",
  "path",
  "rect",
  "ellipse",
  "clipPath",
  "linearGradient",
  "radialGradient",
  "stop",
];
const MAX_SVG_LENGTH = 50_000;

function buildSvg({ shape = "cluster", pattern = "plain", ...options } = {}) {
  return buildArtworkSvg({
    name: "Amethyst",
    artwork: { shape, pattern, colours: ["#7E3FC4", "#E6D6F7"] },
    colourScheme: "light",
    hasBackdrop: true,
    ...options,
  });
}

function findMatches(svg, expression) {
  return [...svg.matchAll(expression)].map((match) => match[1]);
}

it("draws the same stone for the same name", () => {
  expect(buildSvg()).toBe(buildSvg());
});

it("draws each shape differently", () => {
  const svgs = SHAPES.map((shape) => buildSvg({ shape }));

  expect(new Set(svgs).size).toBe(SHAPES.length);
});

it.each([true, false])("includes the backdrop only if hasBackdrop is true (%s)", (hasBackdrop) => {
  expect(buildSvg({ hasBackdrop }).includes("<rect")).toBe(hasBackdrop);
});

it("returns ASCII, which btoa can encode, for any name", () => {
  expect(buildSvg({ name: "Tiger’s eye 虎目石" })).toMatch(/^[ -~]+$/);
});

describe.each(SHAPES)("shape %s", (shape) => {
  it("varies with the name", () => {
    expect(buildSvg({ shape, name: "Citrine" })).not.toBe(buildSvg({ shape, name: "Calcite" }));
  });

  it("draws each pattern differently", () => {
    const svgs = PATTERNS.map((pattern) => buildSvg({ shape, pattern }));

    expect(new Set(svgs).size).toBe(PATTERNS.length);
  });

  describe.each(PATTERNS)("pattern %s", (pattern) => {
    const svg = buildSvg({ shape, pattern });

    it("uses only elements that the native renderers support", () => {
      expect(SUPPORTED_TAGS).toEqual(expect.arrayContaining(findMatches(svg, /<(\w+)/g)));
    });

    it("defines every ID that it references", () => {
      const referencedIds = findMatches(svg, /url\(#(\w+)\)/g);

      expect(findMatches(svg, / id="(\w+)"/g)).toEqual(expect.arrayContaining(referencedIds));
    });

    it("contains no invalid number", () => {
      expect(svg).not.toMatch(/NaN|Infinity|undefined/);
    });

    it("is small enough for a list row", () => {
      expect(svg.length).toBeLessThan(MAX_SVG_LENGTH);
    });
  });
});
