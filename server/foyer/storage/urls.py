from django.urls import path

from foyer.storage import views

urlpatterns = [path("images/<str:token>", views.SignedImageView.as_view())]
