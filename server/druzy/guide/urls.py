from druzy.core.routers import Router
from druzy.guide.views import CrystalViewSet

router = Router()
router.register("crystals", CrystalViewSet)

urlpatterns = router.urls
