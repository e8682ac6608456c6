from druzy.core.routers import Router
from druzy.vendors.views import VendorViewSet

router = Router()
router.register("vendors", VendorViewSet)

urlpatterns = router.urls
