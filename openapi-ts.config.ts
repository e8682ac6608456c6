import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.yaml",
  output: "api/generated",
  plugins: [
    { name: "@hey-api/client-fetch", throwOnError: true },
    "@hey-api/typescript",
    { name: "@hey-api/sdk", validator: { response: "zod" } },
    { name: "zod", dates: { offset: true }, requests: false },
  ],
});
