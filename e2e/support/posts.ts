import { findCrystal, uploadSampleImage } from "./api";

import { createPost, updateAccount } from "@/api/generated";

export async function publishPost(session, slug, caption) {
  const auth = session.token;
  await updateAccount({ auth, body: { hasAcceptedGuidelines: true } });
  const photo = await uploadSampleImage(session, slug);
  const crystal = await findCrystal(slug);
  const body = { photoId: photo.id, crystalId: crystal.id, caption };
  return (await createPost({ auth, body })).data;
}
