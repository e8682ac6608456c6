import {
  runManagementCommand,
  startApi,
  startWorker,
  superviseProcesses,
} from "../../dev/scripts/processes";

import { API_PORT } from "./urls";

process.env.DJANGO_SETTINGS_MODULE = "dev.e2e_settings";

runManagementCommand("prepare_database", "--recreate");
superviseProcesses([startApi(`--port ${API_PORT} --log-level warning`), startWorker()]);
