from django.urls import include, path

urlpatterns = [
    path("", include("foyer.agenda.urls")),
    path("", include("foyer.assets.urls")),
    path("", include("foyer.authentication.urls")),
    path("", include("foyer.bookings.urls")),
    path("", include("foyer.challenges.urls")),
    path("", include("foyer.console.urls")),
    path("", include("foyer.core.urls")),
    path("", include("foyer.delivery.urls")),
    path("", include("foyer.events.urls")),
    path("", include("foyer.feedback.urls")),
    path("", include("foyer.files.urls")),
    path("", include("foyer.forms.urls")),
    path("", include("foyer.home.urls")),
    path("", include("foyer.knowledge.urls")),
    path("", include("foyer.locations.urls")),
    path("", include("foyer.meetings.urls")),
    path("", include("foyer.members.urls")),
    path("", include("foyer.news.urls")),
    path("", include("foyer.notifications.urls")),
    path("", include("foyer.privacy.urls")),
    path("", include("foyer.search.urls")),
    path("", include("foyer.storage.urls")),
    path("", include("foyer.tasks.urls")),
    path("", include("foyer.tenants.urls")),
    path("", include("foyer.uploads.urls")),
    path("", include("foyer.visits.urls")),
]

handler404 = "foyer.core.exception_handling.render_not_found"
handler500 = "foyer.core.exception_handling.render_server_error"
