import { act, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pressControl } from "@/dev/testing/actions";
import { saveImage } from "@/dev/testing/fakeImageManipulator";
import {
  openNamedItemForm,
  openNewItemForm,
  saveNewItem,
  waitOneSecond,
} from "@/dev/testing/itemForm";

async function pickPhotos(photoCount: number) {
  const assets = Array(photoCount).fill({ uri: "file:///gallery/stone.heic" });
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  await pressControl("Add a photo");
  await pressControl("Choose from gallery");
}

describe("picked photos", () => {
  it("block Save while they are resized", async () => {
    await openNamedItemForm();
    saveImage.mockReturnValueOnce(new Promise(() => {}));

    await pickPhotos(1);
    await screen.findByText("Preparing photos…");

    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });

  it("are dropped when the user cancels their resizing", async () => {
    const { api } = await openNamedItemForm();
    const file = { uri: "file:///cache/stone.jpg" };
    saveImage.mockImplementationOnce(() => waitOneSecond().then(() => file));
    await pickPhotos(1);

    await pressControl("Cancel");
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await saveNewItem();

    expect(api.items.rows).toMatchObject([{ photoIds: [] }]);
  });

  it("are uploaded one at a time", async () => {
    const { services } = await openNewItemForm();
    await pickPhotos(2);
    services.fetch = jest.fn(() => new Promise(() => {}));

    await pressControl("Save");
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(services.fetch).toHaveBeenCalledTimes(1);
  });

  it("are not uploaded again when a save is retried", async () => {
    const { api } = await openNewItemForm();
    await pickPhotos(1);
    api.dropNextResponse("POST /items");
    await pressControl("Save");
    await screen.findByText("Your changes are still here.");

    await saveNewItem();

    expect(api.getRequests("POST /photos")).toHaveLength(1);
  });
});
