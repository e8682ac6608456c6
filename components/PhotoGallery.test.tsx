import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { openBrowserAsync } from "expo-web-browser";

import { PhotoGallery } from "./PhotoGallery";
import { Text } from "./Text";

import { buildCrystalPhoto } from "@/dev/api/crystals";
import { buildPhoto } from "@/dev/api/photos";
import { pressControl } from "@/dev/testing/actions";
import { renderComponent } from "@/dev/testing/renderComponent";

function renderGallery(photos) {
  renderComponent(<PhotoGallery photos={photos} subject="Agate" fallback={<Text>Artwork</Text>} />);
}

function failPhotoAndThumbnail() {
  fireEvent(screen.UNSAFE_getByType(Image), "error");
  fireEvent(screen.UNSAFE_getByType(Image), "error");
}

it("shows the fallback when there are no photos", () => {
  renderGallery([]);

  expect(screen.getByText("Artwork")).toBeOnTheScreen();
});

it("shows the fallback when a photo cannot be loaded", () => {
  renderGallery([buildCrystalPhoto()]);

  failPhotoAndThumbnail();

  expect(screen.getByText("Artwork")).toBeOnTheScreen();
});

it("credits every guide photo", () => {
  renderGallery([buildCrystalPhoto({ author: "Ada" }), buildCrystalPhoto({ author: "Ben" })]);

  expect(screen.getAllByText(/^(Ada|Ben) · CC BY 4.0$/)).toHaveLength(2);
});

it("does not credit the fallback to the photographer", () => {
  renderGallery([buildCrystalPhoto({ author: "Ada" })]);

  failPhotoAndThumbnail();

  expect(screen.queryByText(/Ada/)).toBeNull();
});

it("opens the viewer at the pressed photo", async () => {
  renderGallery([buildPhoto(), buildPhoto()]);

  await pressControl("Enlarge photo 2 of 2: Agate");

  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

it("links to a guide photo's licence from the viewer", async () => {
  const photo = buildCrystalPhoto();
  renderGallery([photo]);
  await pressControl(/^Enlarge photo/);

  await pressControl("Licence");

  expect(openBrowserAsync).toHaveBeenCalledWith(photo.licenceUrl);
});

it("closes the viewer on the Android back button", async () => {
  renderGallery([buildPhoto()]);
  await pressControl(/^Enlarge photo/);

  fireEvent(screen.getByRole("heading", { name: "Agate" }), "requestClose");

  expect(screen.queryByRole("button", { name: "Close photo" })).toBeNull();
});
