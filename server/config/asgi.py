import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the settings and the app registry, which the imports below need.
django_application = get_asgi_application()

from druzy.accounts.consumers import UserEventConsumer  # noqa: E402
from druzy.core.body_limit import BodyLimitMiddleware  # noqa: E402
from druzy.photos.exceptions import PhotoTooLargeError  # noqa: E402

http_application = BodyLimitMiddleware(
    django_application, errors_by_path={"/photos": PhotoTooLargeError}
)

# django-stubs types path() for HTTP views only.
websocket_application = URLRouter([path("ws", UserEventConsumer.as_asgi())])  # type: ignore[arg-type, list-item]

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})

# Django would import the views during the first request.
import_module(settings.ROOT_URLCONF)
# Otherwise each full garbage collection pauses a request to traverse every imported module.
gc.freeze()
# At the default threshold, serialising one long list can trigger a full collection. At 50,000,
# each collection pauses a request for 20 ms.
gc.set_threshold(10_000)
