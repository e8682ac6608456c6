"""Production settings. `.env.example` lists the environment variables."""

import ssl

import django_stubs_ext
import redis
from botocore.config import Config as BotoConfig

from config import api_settings
from config.environment import SERVER_DIRECTORY, env, read_service_url

django_stubs_ext.monkeypatch()

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    # Each app imports only from those above it. Content loads in this order too.
    "druzy.core",
    "druzy.photos",
    "druzy.accounts",
    "druzy.billing",
    "druzy.guide",
    "druzy.identification",
    "druzy.collection",
    "druzy.catalogue",
    "druzy.community",
    "druzy.directory",
    "druzy.vendors",
    "druzy.content",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "druzy.core.cache_control.DefaultCacheControlMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

REST_FRAMEWORK = api_settings.REST_FRAMEWORK
SPECTACULAR_SETTINGS = api_settings.SPECTACULAR_SETTINGS

# Security

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
CSRF_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = True
# Load balancers probe over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
ENTITLEMENT_PROVIDER = env.str("ENTITLEMENT_PROVIDER", default="")

# PostgreSQL

# Well under the app's 30 s request timeout, so that an outage reaches it as a 503.
SERVICE_TIMEOUT_SECONDS = 5

database = env.db_url_config(read_service_url("DATABASE_URL", ["postgres", "postgresql"]))
if not database["NAME"]:
    raise SystemExit("DATABASE_URL names no database: expected a path such as /druzy")
database["CONN_HEALTH_CHECKS"] = True
database.setdefault("OPTIONS", {})["connect_timeout"] = SERVICE_TIMEOUT_SECONDS
database["OPTIONS"]["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": SERVICE_TIMEOUT_SECONDS,
    # Ends the exponential backoff, which would otherwise outlast a long outage by minutes.
    "reconnect_timeout": SERVICE_TIMEOUT_SECONDS,
}
DATABASES = {"default": database}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis

REDIS_URL = read_service_url("REDIS_URL", ["redis", "rediss"])
# Prefixes every key, channel and queue, so that servers on different databases can share a Redis.
REDIS_NAMESPACE = database["NAME"]

CACHES = {
    "default": {
        "BACKEND": "django_redis.cache.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_NAMESPACE,
        # In seconds. While Redis hangs, every request waits this long for its throttle.
        "OPTIONS": {"SOCKET_CONNECT_TIMEOUT": 1, "SOCKET_TIMEOUT": 1},
    },
    # For values whose key holds their version, so that processes cannot disagree.
    "process": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "process",
        "OPTIONS": {"MAX_ENTRIES": 10},
    },
}
CHANNEL_LAYERS = {
    "default": {
        # Unlike RedisChannelLayer, this layer survives idle sockets and Redis restarts.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            # One retry replaces a connection that broke while it was idle.
            "hosts": [{"address": REDIS_URL, "retry_on_error": [redis.ConnectionError]}],
            "prefix": REDIS_NAMESPACE,
        },
    }
}
CELERY_BROKER_URL = REDIS_URL
if REDIS_URL.startswith("rediss:"):
    # Unlike the other Redis clients, Celery's verifies no certificate by default.
    CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_NAMESPACE}:",
    "socket_connect_timeout": SERVICE_TIMEOUT_SECONDS,
    "socket_timeout": SERVICE_TIMEOUT_SECONDS,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# In seconds. A new pool process loads the model, and Celery's default would kill it after 4.
CELERY_WORKER_PROC_ALIVE_TIMEOUT = 30

# Photo storage

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(SERVER_DIRECTORY / "media"))
if bucket_name := env.str("S3_BUCKET_NAME", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": bucket_name,
                "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
                "region_name": env.str("S3_REGION_NAME", default="") or None,
                "client_config": BotoConfig(
                    connect_timeout=SERVICE_TIMEOUT_SECONDS,
                    read_timeout=SERVICE_TIMEOUT_SECONDS,
                    retries={"total_max_attempts": 2},
                ),
            },
        }
    }

# Mail

# Sets EMAIL_BACKEND, EMAIL_HOST and their companions.
vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = SERVICE_TIMEOUT_SECONDS
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # The access log already lists 4xx responses.
    "loggers": {"django.request": {"level": "ERROR"}},
}
