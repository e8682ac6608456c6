const PICKED_PHOTO = {
  canceled: false,
  assets: [{ uri: "file:///gallery/stone.heic", width: 4032, height: 3024 }],
};

export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchCameraAsync = jest.fn(async () => PICKED_PHOTO);
export const launchImageLibraryAsync = jest.fn(async () => PICKED_PHOTO);
