from django.urls import path

from foyer.home import views

urlpatterns = [path("home", views.HomeView.as_view())]
