from django.urls import path

from druzy.billing.views import RefreshPlanView

urlpatterns = [path("plan/refresh", RefreshPlanView.as_view())]
