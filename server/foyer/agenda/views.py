from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.agenda.queries import get_agenda
from foyer.agenda.responses import AgendaResponse
from foyer.tasks.assignments import create_missing_member_tasks
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class AgendaView(TenantView):
    module = Module.TASKS

    @extend_schema(operation_id="getAgenda", responses=AgendaResponse)
    def get(self, request: Request) -> Response:
        create_missing_member_tasks(self.membership)
        return Response(get_agenda(self.membership, timezone.now()))
