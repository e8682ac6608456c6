#!/usr/bin/env bash
# Fails when server/openapi.yaml or api/generated/ differs from what the server's code generates.
set -euo pipefail

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

npm run -s manage -- spectacular --fail-on-warn --file "$output_directory/openapi.yaml"
npx openapi-ts --silent --output "$output_directory/generated"

if ! diff -u server/openapi.yaml "$output_directory/openapi.yaml" ||
  ! diff -ru api/generated "$output_directory/generated"; then
  echo "The generated API files are out of date. Run: npm run generate:api" >&2
  exit 1
fi
