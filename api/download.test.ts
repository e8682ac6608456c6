import { saveResponse } from "./download";

function createFile() {
  return { write: jest.fn(), close: jest.fn(), openShareSheet: jest.fn() };
}

it("reports a connection that drops during the download", async () => {
  const reader = { read: jest.fn().mockRejectedValue(new Error("connection reset")) };
  const response = { body: { getReader: () => reader } } as unknown as Response;

  await expect(saveResponse(response, createFile(), jest.fn())).rejects.toMatchObject({
    code: "download_interrupted",
  });
});

it("reports a full disk and closes the file", async () => {
  const file = createFile();
  file.write.mockImplementation(() => {
    throw new Error("no space left on device");
  });

  await expect(saveResponse(new Response("ZIP"), file, jest.fn())).rejects.toMatchObject({
    code: "file_not_saved",
  });
  expect(file.close).toHaveBeenCalled();
});
