from django.urls import path

from foyer.agenda import views

urlpatterns = [path("agenda", views.AgendaView.as_view())]
