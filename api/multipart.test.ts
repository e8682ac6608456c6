import { installFormDataPatch } from "expo/src/winter/FormData";
import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData";
import NativeFormData from "react-native/Libraries/Network/FormData";

import { serializeMultipartBody } from "./multipart";

jest.unmock("expo/src/winter/FormData");

it("sends the bytes of a file that is not a Blob through Expo's encoder", async () => {
  globalThis.FormData = installFormDataPatch(NativeFormData);
  const file = {
    name: "stone.jpg",
    type: "image/jpeg",
    bytes: async () => new TextEncoder().encode("jpeg-bytes"),
  };

  const { body } = await convertFormDataAsync(serializeMultipartBody({ file }));

  expect(new TextDecoder().decode(body)).toContain(
    'name="file"; filename="stone.jpg"\r\ncontent-type: image/jpeg\r\n\r\njpeg-bytes',
  );
});
