from django.urls import path

from druzy.core.routers import Router
from druzy.identification import views

router = Router()
router.register("identifications", views.IdentificationViewSet)
router.register("reference-photos", views.ReferencePhotoViewSet)

urlpatterns = [
    *router.urls,
    path("identification-statistics", views.GetIdentificationStatisticsView.as_view()),
]
