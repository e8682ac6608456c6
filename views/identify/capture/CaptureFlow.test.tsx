import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressControl } from "@/dev/testing/actions";
import { buildPermission } from "@/dev/testing/buildPermission";
import { getCameraPermission, takePicture } from "@/dev/testing/fakeCamera";
import { imageContext } from "@/dev/testing/fakeImageManipulator";
import { renderApp } from "@/dev/testing/renderApp";

function openIdentify(permissionStatus: Parameters<typeof buildPermission>[0] = "granted") {
  getCameraPermission.mockResolvedValueOnce(buildPermission(permissionStatus));
  return renderApp({ path: "identify" });
}

async function setAppActive(isActive: boolean) {
  await act(async () => focusManager.setFocused(isActive));
}

beforeEach(() => focusManager.setFocused(true));

it("asks for camera access only after explaining why", async () => {
  await openIdentify("undetermined");

  await pressControl("Open the camera");

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

it("offers Settings when camera access is denied", async () => {
  const { services } = await openIdentify("denied");

  await pressControl("Open Settings");

  expect(services.openSettings).toHaveBeenCalled();
});

it("identifies a gallery photo when camera access is denied", async () => {
  const { api } = await openIdentify("denied");

  await pressControl("Choose from gallery");
  await pressControl("Use photo");

  await waitFor(() => expect(api.identifications.rows).toHaveLength(1));
});

it("starts the camera when the user returns from Settings with access", async () => {
  await openIdentify("denied");
  await setAppActive(false);

  await setAppActive(true);

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

it("says when the camera cannot start", async () => {
  await openIdentify();

  fireEvent(await screen.findByTestId("camera"), "mountError");

  expect(await screen.findByText("The camera isn't available")).toBeOnTheScreen();
});

it("releases the camera under another screen", async () => {
  await openIdentify();
  await screen.findByTestId("camera");

  await pressControl("History");
  await screen.findByText("Nothing identified yet");

  expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
});

it("releases the camera in the background", async () => {
  await openIdentify();
  await screen.findByTestId("camera");

  await setAppActive(false);

  expect(screen.queryByTestId("camera")).toBeNull();
});

it("turns on the flash", async () => {
  await openIdentify();

  await pressControl("Flash", "switch");

  expect(screen.getByTestId("camera")).toHaveProp("flash", "on");
});

it("zooms in for a close-up", async () => {
  await openIdentify();

  await pressControl("Close-up", "switch");

  expect(screen.getByTestId("camera").props.zoom).toBeGreaterThan(0);
});

it("keeps the header's action while the job runs", async () => {
  await openIdentify();

  await pressControl("Take a photo");
  await screen.findByText("Taking a close look");

  expect(screen.getByRole("button", { name: "History" })).toBeOnTheScreen();
});

it("says when the camera fails to take the picture", async () => {
  await openIdentify();
  takePicture.mockRejectedValueOnce(new Error("capture failed"));

  await pressControl("Take a photo");

  expect(await screen.findByText(/We couldn't get that photo/)).toBeOnTheScreen();
});

it("crops a gallery photo to its centre square by default", async () => {
  await openIdentify();

  await pressControl("Choose from gallery");
  await pressControl("Use photo");
  await screen.findByText("Taking a close look");

  expect(imageContext.crop).toHaveBeenCalledWith({
    originX: expect.closeTo(128, -1),
    originY: expect.closeTo(0, -1),
    width: expect.closeTo(768, -1),
    height: expect.closeTo(768, -1),
  });
});

it("uploads nothing when the crop is cancelled", async () => {
  const { api } = await openIdentify();
  await pressControl("Choose from gallery");

  await pressControl("Cancel");

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
  expect(api.photos.rows).toEqual([]);
});
