"""Production settings with local defaults and stand-ins.

DEBUG stays off, so that errors keep their JSON envelope. Tracebacks go to the console.
"""

from config.api_settings import THROTTLE_RATES
from config.environment import SERVER_DIRECTORY, env

# Fills in unset variables, so it must run before the production settings read them.
env.read_env(SERVER_DIRECTORY / "dev" / "defaults.env")

from config.settings import *

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev", "dev.fake_store"]
ROOT_URLCONF = "dev.urls"
ENTITLEMENT_PROVIDER = "dev.fake_store.services.FakeEntitlementProvider"
GUIDE_PHOTO_DIRECTORY = env.str("GUIDE_PHOTO_DIRECTORY", default="")
SECURE_SSL_REDIRECT = False

# The browser preview runs on another port. Phones need no CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match"]
CORS_EXPOSE_HEADERS = ["content-disposition", "etag", "retry-after"]

REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(THROTTLE_RATES, "1000/second"),
}
