from django.urls import path

from foyer.events import views

urlpatterns = [
    path("events", views.EventListView.as_view()),
    path("events/<uuid:id>", views.EventDetailView.as_view()),
    path("events/<uuid:id>/rsvp", views.RsvpView.as_view()),
]
