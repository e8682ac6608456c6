import { buildSellerQuestions } from "./buildSellerQuestions";

import { buildCrystal } from "@/dev/api/crystals";
import { buildClaim } from "@/dev/api/vendors";

it.each([
  ["no claim", [], "name the country and the mine"],
  ["a self-declared claim", [buildClaim({ verification: "self_declared" })], "see the paperwork"],
  ["a checked claim", [buildClaim({ verification: "independently_checked" })], "or only some"],
])("asks for the next piece of evidence after %s", (_description, claims, expectedText) => {
  expect(buildSellerQuestions(claims, [])).toContainEqual(expect.stringContaining(expectedText));
});

it("names only the crystals with a known sourcing concern", () => {
  const crystals = [
    buildCrystal({ name: "Amethyst" }),
    buildCrystal({ name: "Jade", ethicalNotes: "Linked to conflict." }),
  ];

  expect(buildSellerQuestions([], crystals)).toContainEqual(expect.stringContaining("with jade."));
});

it("raises no concern when the guide knows of none", () => {
  expect(buildSellerQuestions([], [buildCrystal()]).join()).not.toContain("concerns");
});
