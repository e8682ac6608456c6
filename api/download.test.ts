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

describe("when the disk is full", () => {
  const file = createFile();
  file.write.mockImplementation(() => {
    throw new Error("no space left on device");
  });
  const saveArchive = () => saveResponse(new Response("ZIP"), file, jest.fn());

  it("reports that the file was not saved", async () => {
    await expect(saveArchive()).rejects.toMatchObject({ code: "file_not_saved" });
  });

  it("closes the file", async () => {
    await Promise.allSettled([saveArchive()]);

    expect(file.close).toHaveBeenCalled();
  });
});
