import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { API_URL } from "./urls";

import { createPhoto, listCrystals, signIn, signUp } from "@/api/generated";
import { client } from "@/api/generated/client.gen";
import { SAMPLE_PASSWORD } from "@/dev/sampleLogins";

// Tests arrange their data through the generated client: pass a session's token as `auth`.
client.setConfig({ baseUrl: API_URL });

export function buildUniqueEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function signUpCollector(displayName = "Mara") {
  const body = { email: buildUniqueEmail(), password: SAMPLE_PASSWORD, displayName };
  return (await signUp({ body })).data;
}

export async function signInSampleUser(email) {
  return (await signIn({ body: { email, password: SAMPLE_PASSWORD } })).data;
}

export async function findCrystal(slug) {
  return (await listCrystals()).data.find((crystal) => crystal.slug === slug);
}

export function getSampleImagePath(slug) {
  return `dev/images/${slug}.jpg`;
}

export async function uploadSampleImage(session, slug) {
  const file = new Blob([await readFile(getSampleImagePath(slug))]);
  return (await createPhoto({ auth: session.token, body: { file } })).data;
}
