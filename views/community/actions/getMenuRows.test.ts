import { getMenuRows } from "./getMenuRows";

import { buildUser } from "@/dev/api/accounts";
import { buildPost } from "@/dev/api/community";

function getActionNames(post, user) {
  return getMenuRows(post, user).map(({ actionName }) => actionName);
}

it("offers the author only deletion", () => {
  const user = buildUser();

  expect(getActionNames(buildPost({ userId: user.id }), user)).toEqual(["delete"]);
});

it.each([
  ["collector", "visible", ["report", "block"]],
  ["editor", "visible", ["hide", "remove", "block"]],
  ["editor", "hidden", ["restore", "remove", "block"]],
])("for the %s role and a %s post, offers %j", (role, status, expected) => {
  expect(getActionNames(buildPost({ status }), { ...buildUser(), role })).toEqual(expected);
});
