from django.urls import path

from druzy.core.views import CheckHealthView

urlpatterns = [path("health", CheckHealthView.as_view())]
