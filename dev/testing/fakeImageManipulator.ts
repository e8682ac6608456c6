export const saveImage = jest.fn(async () => ({
  uri: "file:///cache/stone.jpg",
  width: 1024,
  height: 768,
}));

export const releaseImage = jest.fn();

export function buildImage(width: number, height: number): object {
  return { width, height, saveAsync: saveImage, release: releaseImage };
}

export const imageContext = {
  crop: jest.fn(),
  resize: jest.fn(),
  renderAsync: jest.fn(async () => buildImage(4032, 3024)),
  release: jest.fn(),
};

export const ImageManipulator = { manipulate: () => imageContext };
export const SaveFormat = { JPEG: "jpeg" };
