import { Image } from "expo-image";

import { MAX_CONCURRENT_DOWNLOAD_COUNT, prefetchThumbnails } from "./prefetchThumbnails";

import { buildPhoto } from "@/dev/api/photos";
import { buildPhotoSource } from "@/utils/photoSource";

jest.mock("expo-image", () => ({ Image: { getCachePathAsync: jest.fn(), loadAsync: jest.fn() } }));

const getCachePath = Image.getCachePathAsync as jest.Mock;
const loadImage = Image.loadAsync as jest.Mock;
const photos = Array.from({ length: 10 }, () => buildPhoto());
const { signal } = new AbortController();

beforeEach(() => {
  getCachePath.mockResolvedValue(null);
  loadImage.mockResolvedValue({ release: jest.fn() });
});

it("loads each thumbnail from the source that PhotoImage uses", async () => {
  await prefetchThumbnails(photos, new Set(), signal);

  expect(loadImage.mock.calls).toEqual(
    photos.map((photo) => [buildPhotoSource(photo, "thumbnail")]),
  );
});

it("skips thumbnails that are on disk", async () => {
  getCachePath.mockResolvedValue("/cache/thumbnail");

  await prefetchThumbnails(photos, new Set(), signal);

  expect(loadImage).not.toHaveBeenCalled();
});

it("checks the disk once for each photo over repeated calls", async () => {
  const cachedPhotoIds = new Set<string>();

  await prefetchThumbnails(photos, cachedPhotoIds, signal);
  await prefetchThumbnails(photos, cachedPhotoIds, signal);

  expect(getCachePath).toHaveBeenCalledTimes(photos.length);
});

it("limits concurrent downloads", async () => {
  loadImage.mockReturnValue(new Promise(() => {}));

  void prefetchThumbnails(photos, new Set(), signal);
  await new Promise((resolve) => setImmediate(() => resolve(undefined)));

  expect(loadImage).toHaveBeenCalledTimes(MAX_CONCURRENT_DOWNLOAD_COUNT);
});

it("continues after a failed download", async () => {
  loadImage.mockRejectedValue(new Error("status=404"));

  await prefetchThumbnails(photos, new Set(), signal);

  expect(loadImage).toHaveBeenCalledTimes(photos.length);
});

it("takes no further photo after an abort", async () => {
  const controller = new AbortController();

  const completion = prefetchThumbnails(photos, new Set(), controller.signal);
  controller.abort();
  await completion;

  expect(loadImage).toHaveBeenCalledTimes(MAX_CONCURRENT_DOWNLOAD_COUNT);
});
