from django.contrib import admin
from django.urls import path
from django.views.generic import RedirectView

from foyer.console.invitations import InvitationsView

urlpatterns = [
    path("admin", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/invitations/", InvitationsView.as_view(), name="console_invitations"),
    path("admin/", admin.site.urls),
]
