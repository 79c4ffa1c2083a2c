from django.urls import path

from foyer.assets import views

urlpatterns = [
    path("assets", views.AssetListView.as_view()),
    path("assets/<uuid:id>", views.AssetDetailView.as_view()),
]
