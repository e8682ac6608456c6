"""Development settings with a database, media directory and mailbox for the end-to-end tests."""

import os
from urllib.parse import urlsplit

from config.environment import SERVER_DIRECTORY, env

OUTPUT_DIRECTORY = SERVER_DIRECTORY.parent / "test-results"
DATABASE_SUFFIX = "_e2e"

env.read_env(SERVER_DIRECTORY / "dev" / "defaults.env")
database_url = urlsplit(env.str("DATABASE_URL"))
database_path = database_url.path.removesuffix(DATABASE_SUFFIX) + DATABASE_SUFFIX

os.environ.update(
    DATABASE_URL=database_url._replace(path=database_path).geturl(),
    EMAIL_URL=f"filemail:///{OUTPUT_DIRECTORY / 'mail'}",
    MEDIA_ROOT=str(OUTPUT_DIRECTORY / "media"),
    S3_BUCKET_NAME="",
)

from dev.settings import *

# Every test signs up a user, and Argon2 is slow by design.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
