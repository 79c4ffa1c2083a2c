from django.urls import path

from foyer.files import views

urlpatterns = [
    path("files", views.FileListView.as_view()),
    path("files/lookup", views.FileLookupView.as_view()),
    path("files/<uuid:id>", views.FileDetailView.as_view()),
    path("files/<uuid:id>/content", views.FileContentView.as_view()),
]
