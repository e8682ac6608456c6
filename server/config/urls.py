from django.urls import include, path

urlpatterns = [
    path("", include("druzy.core.urls")),
    path("", include("druzy.photos.urls")),
    path("", include("druzy.accounts.urls")),
    path("", include("druzy.billing.urls")),
    path("", include("druzy.guide.urls")),
    path("", include("druzy.identification.urls")),
    # Before the collection, whose `items/<id>` also matches `items/export`.
    path("", include("druzy.catalogue.urls")),
    path("", include("druzy.collection.urls")),
    path("", include("druzy.community.urls")),
    path("", include("druzy.directory.urls")),
    path("", include("druzy.vendors.urls")),
    path("", include("druzy.content.urls")),
]

handler400 = "druzy.core.error_handlers.handle_bad_request"
handler404 = "druzy.core.error_handlers.handle_not_found"
handler500 = "druzy.core.error_handlers.handle_server_error"
