from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.validation import validate_body
from foyer.tasks import services
from foyer.tasks.responses import TaskResponse, build_task_response
from foyer.tasks.serializers import TaskCreateSerializer, TaskUpdateSerializer
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class TaskCreateView(TenantView):
    module = Module.TASKS

    @extend_schema(
        operation_id="createTask", request=TaskCreateSerializer, responses={201: TaskResponse}
    )
    def post(self, request: Request) -> Response:
        values = validate_body(request, TaskCreateSerializer)
        client_id = values.pop("client_id", None)
        task = services.create_task(self.membership, values, client_id)
        return Response(build_task_response(task), 201)


class TaskDetailView(TenantView):
    module = Module.TASKS

    @extend_schema(operation_id="updateTask", request=TaskUpdateSerializer, responses=TaskResponse)
    def patch(self, request: Request, id: UUID) -> Response:
        changes = validate_body(request, TaskUpdateSerializer)
        return Response(build_task_response(services.update_task(self.membership, id, changes)))

    @extend_schema(operation_id="deleteTask", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_task(self.membership, id)
        return Response(status=204)


class TaskRestoreView(TenantView):
    module = Module.TASKS

    @extend_schema(operation_id="restoreTask", request=None, responses=TaskResponse)
    def post(self, request: Request, id: UUID) -> Response:
        """Undo a deletion. A deleted task is kept for at least an hour."""
        return Response(build_task_response(services.restore_task(self.membership, id)))
