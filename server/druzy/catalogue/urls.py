from django.urls import path

from druzy.catalogue.views import CreateLabelSheetView, ExportItemsView, ImportItemsView

urlpatterns = [
    path("items/export", ExportItemsView.as_view()),
    path("items/import", ImportItemsView.as_view()),
    path("items/labels", CreateLabelSheetView.as_view()),
]
