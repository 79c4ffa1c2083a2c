from django.urls import path

from foyer.visits import views
from foyer.visits.kiosk import views as kiosk_views

urlpatterns = [
    path("visits", views.VisitListView.as_view()),
    path("visits/<uuid:id>", views.VisitDetailView.as_view()),
    path("visits/<uuid:id>/arrival", views.VisitArrivalView.as_view()),
    path("visits/<uuid:id>/departure", views.VisitDepartureView.as_view()),
    path("kiosk-devices", kiosk_views.KioskStartView.as_view()),
    path("kiosk/status", kiosk_views.KioskStatusView.as_view()),
    path("kiosk/hosts", kiosk_views.HostSearchView.as_view()),
    path("kiosk/arrivals", kiosk_views.ArrivalView.as_view()),
    path("kiosk/departures", kiosk_views.DepartureView.as_view()),
    path("me/kiosk-exit", kiosk_views.KioskExitView.as_view()),
]
