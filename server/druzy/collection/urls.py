from druzy.collection.views import CategoryViewSet, CollectionItemViewSet
from druzy.core.routers import Router

router = Router()
router.register("categories", CategoryViewSet)
router.register("items", CollectionItemViewSet)

urlpatterns = router.urls
