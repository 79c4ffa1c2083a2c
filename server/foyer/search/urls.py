from django.urls import path

from foyer.search import views

urlpatterns = [path("search", views.SearchView.as_view())]
