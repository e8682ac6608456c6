import { spawn } from "node:child_process";

import { DEV_API_PORT } from "../devApi";

import { runManagementCommand, startApi, startWorker, superviseProcesses } from "./processes";

process.env.DJANGO_SETTINGS_MODULE = "dev.settings";
const expoArguments = ["start", "dev", "--dev-client", ...process.argv.slice(2)];

runManagementCommand("prepare_database");
superviseProcesses([
  // Every interface, so that a phone on the same network can connect.
  startApi(`--host 0.0.0.0 --port ${DEV_API_PORT} --reload --reload-dir druzy --no-access-log`),
  startWorker(),
  spawn("expo", expoArguments, { stdio: "inherit" }),
]);
