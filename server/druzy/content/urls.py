from druzy.content.views import ArticleViewSet, HoroscopeViewSet
from druzy.core.routers import Router

router = Router()
router.register("articles", ArticleViewSet, basename="article")
router.register("horoscopes", HoroscopeViewSet, basename="horoscope")

urlpatterns = router.urls
