from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import date as format_date
from django.template.response import TemplateResponse
from django.utils import timezone

from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect
from foyer.console.permissions import ReadOnlyMixin
from foyer.events.models import Attendance, Rsvp
from foyer.forms.models import Submission
from foyer.privacy.dependants import services
from foyer.privacy.models import FormerDependant
from foyer.tenants.models import Membership


def list_erasure_effects(dependants: QuerySet[Membership]) -> list[Effect]:
    rows = {"membership__in": dependants}
    return [
        Effect("Event replies that are deleted", Rsvp.objects.filter(**rows)),
        Effect("Attendance records that are deleted", Attendance.objects.filter(**rows)),
        Effect("Submissions that are deleted", Submission.objects.filter(**rows), "submitted_at"),
    ]


@admin.register(FormerDependant)
class FormerDependantAdmin(ReadOnlyMixin, TenantModelAdmin):
    """Lets an administrator request the deletion when no guardian is left who could."""

    module = None
    fields = list_display = ["name", "describe_deletion"]
    search_fields = ["name__unaccent"]
    ordering = ["name"]
    actions = ["delete_data", "keep_data"]
    empty_list_hint = "After you remove a child who has no sign-in, you can delete their data here."

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return super().get_queryset(request).filter(services.IS_FORMER_DEPENDANT)

    @admin.display(description="Data", ordering="deletion_due_at")
    def describe_deletion(self, dependant: Membership) -> str:
        if dependant.deletion_due_at is None:
            return "Data is kept"
        due_at = timezone.localtime(dependant.deletion_due_at)
        return f"Data will be deleted on {format_date(due_at, 'j M Y')}"

    @admin.action(description="Delete their data")
    def delete_data(self, request: HttpRequest, dependants: QuerySet) -> TemplateResponse | None:
        if confirmation := self.render_confirmation(
            request,
            dependants,
            title="Delete their data",
            message=(
                "In seven days their names and all their data are deleted for good. Their last "
                "guardians are told now and can cancel it, unless they were unlinked or have "
                "deleted their own data."
            ),
            submit_label="Request deletion",
            effects=list_erasure_effects(dependants),
        ):
            return confirmation
        services.set_deletions_as_admin(dependants, is_requested=True)
        self.message_user(request, "The deletion is scheduled. “Keep their data” cancels it.")
        return None

    @admin.action(description="Keep their data")
    def keep_data(self, request: HttpRequest, dependants: QuerySet) -> None:
        services.set_deletions_as_admin(dependants, is_requested=False)
        self.message_user(request, "Their data stays.")
