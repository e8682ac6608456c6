from druzy.community.views.authors import AuthorViewSet
from druzy.community.views.posts import PostViewSet
from druzy.community.views.queued_posts import QueuedPostViewSet
from druzy.core.routers import Router

router = Router()
router.register("posts", PostViewSet)
router.register("queued-posts", QueuedPostViewSet, basename="queued-post")
router.register("authors", AuthorViewSet, basename="author")

urlpatterns = router.urls
