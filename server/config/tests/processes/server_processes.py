import re
import subprocess
import sys

from config.environment import SERVER_DIRECTORY
from config.tests.processes.waiting import wait_until


class ServerProcess:
    command: str
    ready_pattern: str

    def __init__(self, environment, log_path):
        self.environment = environment
        self.log_path = log_path

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.kill()

    def start(self):
        arguments = [sys.executable, "-m", *self.command.split()]
        with self.log_path.open("w") as log:
            self.process = subprocess.Popen(
                arguments, cwd=SERVER_DIRECTORY, env=self.environment, stdout=log, stderr=log
            )

    def kill(self):
        self.process.kill()
        self.process.wait()

    def wait_until_ready(self):
        """Return the match of `ready_pattern` in the log."""
        return wait_until(self._search_log)

    def _search_log(self):
        log = self.log_path.read_text()
        assert self.process.poll() is None, log
        return re.search(self.ready_pattern, log)


class ApiProcess(ServerProcess):
    command = "uvicorn config.asgi:application --port 0"
    ready_pattern = r"running on http://(?P<address>\S+)"

    def get_address(self):
        return self.wait_until_ready()["address"]


class WorkerProcess(ServerProcess):
    command = "celery --app config worker --pool solo --without-mingle --loglevel info"
    # The task that every worker enqueues when it starts.
    ready_pattern = r"embed_stale_references\S+ succeeded"
