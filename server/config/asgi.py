import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which the consumer's model imports need.
http_application = get_asgi_application()

from druzy.accounts.consumers import UserEventConsumer  # noqa: E402

# django-stubs types path() for HTTP views only.
websocket_application = URLRouter([path("ws", UserEventConsumer.as_asgi())])  # type: ignore[arg-type, list-item]

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
