import { type ChildProcess, spawn, spawnSync } from "node:child_process";

const POETRY_RUN_ARGUMENTS = ["-C", "server", "run"];

/** Runs `manage.py`, and exits with its status if it fails. */
export function runManagementCommand(...commandArguments: string[]): void {
  const { error, status } = spawnSync(
    "poetry",
    [...POETRY_RUN_ARGUMENTS, "python", "manage.py", ...commandArguments],
    { stdio: "inherit" },
  );
  if (error) console.error(`Could not run Poetry: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

function startServerProcess(commandLine: string): ChildProcess {
  // No standard input: the terminal's keys belong to Expo.
  return spawn("poetry", [...POETRY_RUN_ARGUMENTS, ...commandLine.split(" ")], {
    stdio: ["ignore", "inherit", "inherit"],
  });
}

export function startApi(uvicornOptions: string): ChildProcess {
  // Django does not implement the ASGI lifespan protocol.
  return startServerProcess(`uvicorn config.asgi:application --lifespan off ${uvicornOptions}`);
}

export function startWorker(): ChildProcess {
  return startServerProcess("celery --app config --quiet worker --pool solo");
}

/** Stops all of `children` when one of them exits or this process is interrupted. */
export function superviseProcesses(children: ChildProcess[]): void {
  function stopChildren(): void {
    children.filter((child) => !child.killed).forEach((child) => child.kill());
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopChildren);
  for (const child of children) {
    child.on("exit", (exitCode) => {
      process.exitCode ??= exitCode ?? 0;
      stopChildren();
    });
  }
}
