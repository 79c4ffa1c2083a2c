"""The page on which a person accepts an invitation to administer an organisation."""

from typing import cast

from django.contrib import admin
from django.contrib.auth.mixins import LoginRequiredMixin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views import View

from foyer.accounts.models import User
from foyer.authentication.invitations import accept_invitation
from foyer.console.middleware import select_tenant
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_user_invitations


def list_administrator_invitations(user: User) -> QuerySet[Membership]:
    return list_user_invitations(user).filter(role=Membership.Role.ADMIN)


class InvitationsView(LoginRequiredMixin, View):
    login_url = "admin:login"

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    def get(self, request: HttpRequest) -> HttpResponse:
        invitations = list_administrator_invitations(self.user)
        if not invitations:
            return redirect("admin:index")
        context = {"title": "You’re invited", "invitations": invitations}
        return render(
            request, "console/invitations.html", admin.site.each_context(request) | context
        )

    def post(self, request: HttpRequest) -> HttpResponse:
        for invitation in list_administrator_invitations(self.user):
            if str(invitation.id) == request.POST.get("membership_id"):
                accept_invitation(self.user, invitation.id)
                select_tenant(request, str(invitation.tenant_id))
                return redirect("admin:index")
        return redirect("console_invitations")
