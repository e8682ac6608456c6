from pathlib import Path
from urllib.parse import urlsplit

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

env = environ.Env()
env.read_env(SERVER_DIRECTORY / ".env")


def read_service_url(variable_name: str, schemes: list[str]) -> str:
    """Return a connection URL, or exit with one line. Parser errors would quote the password."""
    url: str = env.str(variable_name, default="")
    try:
        components = urlsplit(url)
        is_valid = components.scheme in schemes and components.port != 0
    except ValueError:
        is_valid = False
    if not is_valid:
        raise SystemExit(
            f"{variable_name} is unset or malformed: "
            f"expected {schemes[0]}://USER:PASSWORD@HOST:PORT/DATABASE, percent-encoded"
        )
    return url
