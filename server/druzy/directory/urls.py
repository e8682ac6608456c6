from django.urls import path

from druzy.core.routers import Router
from druzy.directory.views import DirectoryListingViewSet, ListCitiesView

router = Router()
router.register("listings", DirectoryListingViewSet)

urlpatterns = [path("cities", ListCitiesView.as_view()), *router.urls]
