from django.urls import path

from foyer.privacy import pages, views
from foyer.privacy.dependants.views import DependantDeletionView, DependantExportView

urlpatterns = [
    path("privacy", pages.PolicyPage.as_view(), name="privacy"),
    path("delete-data", pages.DeletionPage.as_view(), name="delete_data"),
    path("dependants/<uuid:id>/deletion", DependantDeletionView.as_view()),
    path("dependants/<uuid:id>/export", DependantExportView.as_view()),
    path("me/deletion-requests", views.DeletionListView.as_view()),
    path("me/deletion-requests/<uuid:id>", views.DeletionDetailView.as_view()),
    path("me/export", views.ExportView.as_view()),
]
