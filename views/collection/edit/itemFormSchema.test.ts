import { buildDefaultValues } from "./buildDefaultValues";
import { itemFormSchema } from "./itemFormSchema";

const validValues = buildDefaultValues(undefined, { customCrystalName: "Beach flint" });

describe.each(["price", "weightGrams"] as const)("%s", (fieldName) => {
  it.each([
    ["12.5", "12.5"],
    ["12,5", "12.5"],
    ["0", "0"],
    ["", null],
  ])("reads %j as %j", (text, expectedDecimal) => {
    const output = itemFormSchema.parse({ ...validValues, [fieldName]: text });

    expect(output[fieldName]).toBe(expectedDecimal);
  });

  it.each(["-1", ",", "1,200.50", "1e3", "12 g", "0.0001", "12345678901"])("rejects %j", (text) => {
    const { error } = itemFormSchema.safeParse({ ...validValues, [fieldName]: text });

    expect(error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
  });
});
