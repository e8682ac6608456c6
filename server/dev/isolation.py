import os
from pathlib import Path
from urllib.parse import urlsplit

from config.environment import SERVER_DIRECTORY, env


def isolate_environment(database_suffix: str, media_directory: Path, email_url: str) -> None:
    """Keep a run away from the developer's data. Call it before importing `dev.settings`."""
    env.read_env(SERVER_DIRECTORY / "dev" / "defaults.env")
    database_url = urlsplit(env.str("DATABASE_URL"))
    # A child process inherits a URL that already has the suffix.
    database_path = database_url.path.removesuffix(database_suffix) + database_suffix
    os.environ.update(
        DATABASE_URL=database_url._replace(path=database_path).geturl(),
        EMAIL_URL=email_url,
        MEDIA_ROOT=str(media_directory),
        S3_BUCKET_NAME="",
    )
