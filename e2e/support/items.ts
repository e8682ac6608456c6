import { createItem, listItems } from "@/api/generated";

export async function addItem(session, body) {
  return (await createItem({ auth: session.token, body })).data;
}

export function addItems(session, itemCount) {
  return Promise.all(
    Array.from({ length: itemCount }, () => addItem(session, { customName: "Pebble" })),
  );
}

export async function fetchItems(session) {
  return (await listItems({ auth: session.token })).data.results;
}
