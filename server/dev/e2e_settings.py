"""Development settings with a database, media directory and mailbox for the end-to-end tests."""

from config.environment import SERVER_DIRECTORY
from dev.isolation import isolate_environment

OUTPUT_DIRECTORY = SERVER_DIRECTORY.parent / "test-results"

isolate_environment("_e2e", OUTPUT_DIRECTORY / "media", f"filemail:///{OUTPUT_DIRECTORY / 'mail'}")

from dev.settings import *

# Every test signs up a user, and Argon2 is slow by design.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
