from django.urls import path

from foyer.uploads import views

urlpatterns = [
    path("uploads", views.UploadListView.as_view()),
    path("uploads/<uuid:id>", views.UploadContentView.as_view()),
]
