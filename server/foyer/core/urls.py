from django.urls import path

from foyer.core import views

urlpatterns = [path("health", views.HealthView.as_view())]
