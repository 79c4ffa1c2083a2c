from django.urls import path

from foyer.privacy import views

urlpatterns = [
    path("me/deletion-requests", views.DeletionListView.as_view()),
    path("me/deletion-requests/<uuid:id>", views.DeletionDetailView.as_view()),
    path("me/export", views.ExportView.as_view()),
]
