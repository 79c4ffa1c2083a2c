from django.urls import path

from foyer.locations import views

urlpatterns = [path("sites", views.SiteListView.as_view())]
