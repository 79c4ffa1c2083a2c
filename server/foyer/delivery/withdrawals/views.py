from collections import defaultdict
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.responses import ApiStruct
from foyer.core.validation import validate_body
from foyer.delivery.withdrawals.queries import list_withdrawn_ids
from foyer.tenants.views import TenantView

MAX_TARGET_COUNT = 1000


class TargetSerializer(serializers.Serializer):
    type = serializers.CharField(max_length=50)
    id = serializers.UUIDField()


class WithdrawalLookupSerializer(serializers.Serializer):
    targets = serializers.ListField(child=TargetSerializer(), max_length=MAX_TARGET_COUNT)


class WithdrawalLookupResponse(ApiStruct):
    withdrawn_ids: list[UUID]


class WithdrawalLookupView(TenantView):
    module = None

    @extend_schema(
        operation_id="lookUpWithdrawals",
        request=WithdrawalLookupSerializer,
        responses=WithdrawalLookupResponse,
    )
    def post(self, request: Request) -> Response:
        """Answer those of at most 1,000 `targets` that are deleted or hidden from the member."""
        ids_by_type = defaultdict(list)
        for target in validate_body(request, WithdrawalLookupSerializer)["targets"]:
            ids_by_type[target["type"]].append(target["id"])
        now = timezone.now()
        withdrawn_ids: set[UUID] = set()
        for target_type, ids in ids_by_type.items():
            withdrawn_ids |= list_withdrawn_ids(self.membership, target_type, ids, now)
        return Response(WithdrawalLookupResponse(withdrawn_ids=sorted(withdrawn_ids)))
