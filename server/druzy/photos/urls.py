from druzy.core.routers import Router
from druzy.photos.views import PhotoViewSet

router = Router()
router.register("photos", PhotoViewSet)

urlpatterns = router.urls
