import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderEditor } from "@/dev/testing/renderEditor";

beforeEach(() => jest.setSystemTime(new Date("2027-01-09T12:00:00Z")));

it("counts a missing sign as written once it is saved", async () => {
  const api = new FakeApi();
  await renderEditor(api, "Horoscopes", "Next month", "Leo. Not written yet");

  await fillField("Horoscope", "Take the long way home.");
  await pressControl("Save");

  await screen.findByText("1 of 12 written");
  expect(api.horoscopes.rows).toMatchObject([{ month: "2027-02", sign: "leo" }]);
});

it("can replace a horoscope that another editor wrote meanwhile", async () => {
  const api = new FakeApi();
  const services = await renderEditor(api, "Horoscopes", "Leo. Not written yet");
  await fillField("Horoscope", "Mine.");
  api.horoscopes.add({ month: "2027-01", sign: "leo", text: "Theirs." });
  api.refuseRoute("POST /horoscopes", { status: 409, code: "edit_conflict" });
  await pressControl("Save");

  await pressControl("Save mine");
  await pressAlertButton(services, "Replace");

  expect(await screen.findByRole("button", { name: "Leo. Mine." })).toBeOnTheScreen();
});

it("searches every month", async () => {
  const api = new FakeApi();
  api.horoscopes.add({ month: "2027-06", sign: "virgo", text: "Tidy one shelf." });
  await renderEditor(api, "Horoscopes");

  await fillField("Search every month", "shelf");

  expect(await screen.findByText("Virgo, June 2027")).toBeOnTheScreen();
});
