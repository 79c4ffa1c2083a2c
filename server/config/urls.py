from django.urls import include, path

urlpatterns = [
    path("", include("foyer.home.urls")),
    path("", include("foyer.events.urls")),
    path("", include("foyer.authentication.urls")),
    path("", include("foyer.tenants.urls")),
    path("", include("foyer.core.urls")),
]

handler404 = "foyer.core.exception_handling.render_not_found"
handler500 = "foyer.core.exception_handling.render_server_error"
