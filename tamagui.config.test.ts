import { themes } from "./tamagui.config";

const MIN_TEXT_CONTRAST = 4.5;

// The relative luminance and contrast ratio of WCAG 2.
function calculateLuminance(hexColour) {
  const [red, green, blue] = hexColour
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColours) {
  const luminances = hexColours.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themes))("the %s theme", (_name, colours) => {
  it.each([
    ["text", "primary"],
    ["textSecondary", "inputBackground"],
    ["textSecondary", "dangerBackground"],
    ["textSecondary", "selectedBackground"],
    ["accentText", "accentBackground"],
    ["confidenceText", "confidenceBackground"],
    ["confidenceText", "selectedBackground"],
    ["dangerText", "dangerBackground"],
    ["dangerText", "accentBackground"],
    ["link", "background"],
    ["link", "accentBackground"],
    ["link", "selectedBackground"],
  ])("has readable %s on %s", (textToken, fillToken) => {
    const contrast = calculateContrast(colours[textToken], colours[fillToken]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
