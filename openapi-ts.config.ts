import { defineConfig } from "@hey-api/openapi-ts";

/** On phones `URL` is JavaScript, and parsing these took most of the time to load the guide. */
const UNPARSED_URL_PROPERTIES = {
  url: { type: "string" },
  thumbnailUrl: { type: "string" },
  licenceUrl: { type: "string" },
  sourceUrl: { type: "string" },
};

export default defineConfig({
  input: "./server/openapi.yaml",
  output: "api/generated",
  parser: {
    // The server already has separate request and response schemas. Left in, `readOnly` would add a
    // "Writable" copy of each, and make arrays readonly in zod but not in the TypeScript types.
    patch: {
      schemas: (name, schema) => {
        Object.values(schema.properties ?? {}).forEach((property) => delete property.readOnly);
        if (name === "CrystalPhoto")
          Object.assign(schema.properties ?? {}, UNPARSED_URL_PROPERTIES);
      },
    },
    transforms: { readWrite: false },
  },
  plugins: [
    { name: "@hey-api/client-fetch", throwOnError: true },
    "@hey-api/typescript",
    { name: "@hey-api/sdk", validator: { response: "zod" } },
    { name: "zod", dates: { offset: true }, requests: false },
  ],
});
