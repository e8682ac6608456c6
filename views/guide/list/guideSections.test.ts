import { buildListContent } from "./guideSections";

import { buildCrystal } from "@/dev/api/crystals";

const [agate, amber, beryl] = ["Agate", "Amber", "Beryl"].map((name) => buildCrystal({ name }));

it("puts a header before each initial", () => {
  const { items } = buildListContent([agate, amber, beryl], "");

  expect(items).toEqual(["A", agate, amber, "B", beryl]);
});

it("gives the index of each header", () => {
  expect(buildListContent([agate, amber, beryl], "").sections).toEqual([
    { letter: "A", headerIndex: 0 },
    { letter: "B", headerIndex: 3 },
  ]);
});

it("lists an accented initial under its plain letter, wherever the server sorts it", () => {
  const akermanite = buildCrystal({ name: "Åkermanite" });

  const { items } = buildListContent([agate, beryl, akermanite], "");

  expect(items).toEqual(["A", agate, akermanite, "B", beryl]);
});

it("lists a name that starts with a digit under #", () => {
  const sevenChakraStone = buildCrystal({ name: "7 chakra stone" });

  expect(buildListContent([sevenChakraStone], "").items).toEqual(["#", sevenChakraStone]);
});

it("keeps search results in their ranked order", () => {
  expect(buildListContent([beryl, amber], "ber")).toEqual({ items: [beryl, amber], sections: [] });
});
