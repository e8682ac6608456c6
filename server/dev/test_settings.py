"""Development settings with per-process state, so that test runs can overlap.

Django names the test database after the one in DATABASE_URL, with the prefix `test_`.
"""

from dev.settings import *

CACHES = {**CACHES, "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
STORAGES = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

# Argon2 is slow by design.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
