import { calculateIllumination, calculateNormal, createCube, rotateFace } from "./geometry3d";

const LEFT_FACE = [
  { x: -1, y: 0, z: 0 },
  { x: -1, y: 1, z: 0 },
  { x: -1, y: 0, z: 1 },
];

it.each([
  ["given", LEFT_FACE],
  ["reversed", [...LEFT_FACE].reverse()],
])("points the normal outwards with vertices in the %s order", (_, face) => {
  expect(calculateNormal(face).x).toBe(-1);
});

it("shows three faces of a cube that is tilted towards the viewer", () => {
  const faces = createCube(10).map((face) => rotateFace(face, 10, 25));

  expect(faces.filter((face) => calculateNormal(face).z > 0)).toHaveLength(3);
});

it("lights a face that points left", () => {
  expect(calculateIllumination(LEFT_FACE, 0)).toBeGreaterThan(0);
});

it("shades a face that is rolled away from the light", () => {
  expect(calculateIllumination(LEFT_FACE, 180)).toBeLessThan(0);
});
