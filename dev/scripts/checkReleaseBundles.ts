/** Exports the Hermes bundles for both phones and checks what they contain. */
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTE_COUNT = 7_000_000;
/** Inter Medium, Inter Bold and Ionicons. */
const EXPECTED_FONT_COUNT = 3;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));
}

execSync(`expo export --platform ios --platform android --source-maps`, {
  stdio: "inherit",
  env: {
    EXPO_PUBLIC_API_URL: "https://api.example.com",
    EXPO_PUBLIC_SUPPORT_EMAIL: "support@example.com",
    ...process.env,
  },
});

const { fileMetadata } = readOutputJson<ExportMetadata>("metadata.json");

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter(({ ext }) => ext === "ttf").length;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${fontCount} fonts`);

  assert(sources.includes("/index.ts"), `${platform} source map does not list /index.ts`);
  assert.deepEqual(devSources, [], `${platform} bundle contains ${devSources.join(", ")}`);
  assert(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `${platform} byteCount=${byteCount} exceeds MAX_BUNDLE_BYTE_COUNT=${MAX_BUNDLE_BYTE_COUNT}`,
  );
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `${platform} has fontCount=${fontCount}`);
}
