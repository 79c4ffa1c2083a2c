from django.urls import path

from foyer.core import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("health/ready", views.ReadinessView.as_view()),
]
