export const saveImage = jest.fn(async () => ({
  uri: "file:///cache/stone.jpg",
  width: 1024,
  height: 768,
}));

export const imageContext = {
  crop: jest.fn(),
  resize: jest.fn(),
  renderAsync: jest.fn(async () => ({ width: 4032, height: 3024, saveAsync: saveImage })),
};

export const ImageManipulator = { manipulate: () => imageContext };
export const SaveFormat = { JPEG: "jpeg" };
