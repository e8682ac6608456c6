import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.yaml",
  output: "api/generated",
  parser: {
    // The server already has separate request and response schemas. Left in, `readOnly` would add a
    // "Writable" copy of each, and make arrays readonly in zod but not in the TypeScript types.
    patch: {
      schemas: (_name, schema) => {
        Object.values(schema.properties ?? {}).forEach((property) => delete property.readOnly);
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
