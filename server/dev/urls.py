from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.fake_store.views import FakeSubscriptionView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/subscription", FakeSubscriptionView.as_view()),
]
