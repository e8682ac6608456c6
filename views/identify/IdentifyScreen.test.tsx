import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Identification } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { FAKE_TOKEN } from "@/dev/api/accounts";
import { FakeWebSocket } from "@/dev/testing/FakeWebSocket";
import { pressControl } from "@/dev/testing/actions";
import { takePicture } from "@/dev/testing/fakeCamera";
import { renderApp } from "@/dev/testing/renderApp";

const PAYWALL_HEADING = "Room for every stone";
const FAILURE_MESSAGE = "Identification failed, try again";

async function openIdentify(creditsRemaining = 3) {
  const api = new FakeApi();
  Object.assign(api.user, { creditsRemaining });
  await renderApp({ api, path: "identify" });
  await screen.findByText(/identifications? left/);
  return api;
}

async function takePhoto(api: FakeApi) {
  await pressControl("Take a photo");
  await waitFor(() => expect(api.identifications.rows).toHaveLength(1));
}

function finishJob(api: FakeApi, fields: Partial<Identification>) {
  Object.assign(api.identifications.rows[0], fields);
}

it("acceptance check 1: shows amethyst with a guide link, and then 2 credits", async () => {
  const api = await openIdentify();
  const { id: crystalId } = api.crystals.add();

  await takePhoto(api);
  finishJob(api, {
    status: "done",
    candidates: [{ crystalId, name: "Amethyst", confidence: 0.8 }],
  });
  Object.assign(api.user, { creditsRemaining: 2 });

  expect(await screen.findByRole("link", { name: "Amethyst in the guide" })).toBeOnTheScreen();
  await pressControl("Retake");
  expect(await screen.findByText("2 identifications left")).toBeOnTheScreen();
});

it.each(["Choose from gallery", "Take a photo"])(
  "acceptance check 2: %p opens the Paywall without a request at 0 credits",
  async (label) => {
    const api = await openIdentify(0);

    await pressControl(label);

    expect(await screen.findByText(PAYWALL_HEADING)).toBeOnTheScreen();
    expect(api.getRequests("POST /photos")).toEqual([]);
    expect(api.getRequests("POST /identifications")).toEqual([]);
  },
);

it("keeps a gallery photo while the Paywall is open", async () => {
  await openIdentify(0);
  await pressControl("Choose from gallery");

  await pressControl("Close");

  expect(await screen.findByRole("button", { name: "Use photo" })).toBeOnTheScreen();
});

it("acceptance check 3: reports a failed job and keeps 2 credits", async () => {
  const api = await openIdentify(2);

  await takePhoto(api);
  finishJob(api, { status: "failed" });

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(/No credit was used/)).toBeOnTheScreen();
  await pressControl("Use another photo");
  expect(await screen.findByText("2 identifications left")).toBeOnTheScreen();
});

it("shows progress while the job runs", async () => {
  await takePhoto(await openIdentify());

  expect(await screen.findByRole("progressbar", { name: "Taking a close look" })).toBeOnTheScreen();
});

it("makes one job from rapid shutter taps", async () => {
  const api = await openIdentify();
  const shutter = await screen.findByRole("button", { name: "Take a photo", disabled: false });

  await act(async () => {
    fireEvent.press(shutter);
    fireEvent.press(shutter);
  });

  await waitFor(() => expect(api.identifications.rows).toHaveLength(1));
  expect(takePicture).toHaveBeenCalledTimes(1);
});

it("fails a job that is still pending after 30 seconds", async () => {
  await takePhoto(await openIdentify());

  expect(
    await screen.findByText(FAILURE_MESSAGE, {}, { timeout: 35_000, interval: 500 }),
  ).toBeOnTheScreen();
});

it("polls again when the app was suspended during a poll", async () => {
  const api = new FakeApi();
  async function suspendDuringPoll(request) {
    const response = await api.fetch(request);
    if (request.url.includes("/identifications/")) {
      finishJob(api, { status: "done" });
      jest.setSystemTime(Date.now() + 60_000);
    }
    return response;
  }
  await renderApp({ api, path: "identify", services: { fetch: suspendDuringPoll } });

  await takePhoto(api);

  expect(await screen.findByRole("heading", { name: "Result" })).toBeOnTheScreen();
});

it("retries a failed job as a new job with the same picture", async () => {
  const api = await openIdentify();
  await takePhoto(api);
  finishJob(api, { status: "failed" });

  await pressControl("Try again");

  await waitFor(() => expect(new Set(api.identifications.rows.map(({ id }) => id)).size).toBe(2));
  expect(takePicture).toHaveBeenCalledTimes(1);
});

it("repeats the same request when its outcome is unknown", async () => {
  const api = await openIdentify();
  api.refuseRoute("POST /identifications");
  await pressControl("Take a photo");

  await pressControl("Try again");

  await waitFor(() => expect(api.getRequests("POST /identifications")).toHaveLength(2));
  const [first, second] = api.getRequests("POST /identifications");
  expect(second.body).toEqual(first.body);
});

it("opens the Paywall and keeps the photo when the server answers no_credits", async () => {
  const api = await openIdentify(1);
  api.refuseRoute("POST /identifications", { status: 402, code: "no_credits" });

  await pressControl("Take a photo");
  await screen.findByText(PAYWALL_HEADING);
  await pressControl("Close");

  expect(await screen.findByText("Your photo is still here.")).toBeOnTheScreen();
});

it("asks a guest to sign in", async () => {
  await renderApp({ isSignedIn: false, path: "identify" });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("says when the phone is offline", async () => {
  const api = new FakeApi();
  api.isReachable = false;

  await renderApp({ api, path: "identify" });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

describe("live updates", () => {
  it("sends the token in the first frame, not in the URL", async () => {
    await takePhoto(await openIdentify());
    const socket = FakeWebSocket.lastInstance;

    socket.onopen?.();

    expect(socket.url).toBe("wss://api.example.com/ws");
    expect(socket.send).toHaveBeenCalledWith(JSON.stringify({ token: FAKE_TOKEN }));
  });

  it("reads the result on an event, before the next poll", async () => {
    const api = await openIdentify();
    await takePhoto(api);
    finishJob(api, { status: "done" });

    FakeWebSocket.lastInstance.onmessage?.();

    expect(await screen.findByText("Result", {}, { timeout: 500 })).toBeOnTheScreen();
  });

  it("closes the socket when the job has finished", async () => {
    const api = await openIdentify();
    await takePhoto(api);

    finishJob(api, { status: "failed" });
    await screen.findByText(FAILURE_MESSAGE);

    expect(FakeWebSocket.lastInstance.close).toHaveBeenCalled();
  });
});
