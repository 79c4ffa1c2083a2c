from django.urls import path

from foyer.bookings import views

urlpatterns = [
    path("resources", views.ResourceListView.as_view()),
    path("resources/<uuid:id>/slots", views.SlotListView.as_view()),
    path("bookings", views.BookingListView.as_view()),
    path("bookings/<uuid:id>", views.BookingDetailView.as_view()),
    path("bookings/<uuid:id>/cancel", views.BookingCancellationView.as_view()),
]
