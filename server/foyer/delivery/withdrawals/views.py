from collections import defaultdict
from typing import Annotated
from uuid import UUID

import msgspec
from django.core.exceptions import ValidationError
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.responses import ApiStruct
from foyer.delivery.withdrawals.queries import list_withdrawn_ids
from foyer.tenants.views import TenantView

MAX_TARGET_COUNT = 1000


# Structs, because a serializer takes as long to validate the targets as the queries to check them.
class TargetRequest(ApiStruct):
    type: Annotated[str, msgspec.Meta(min_length=1, max_length=50)]
    id: UUID


class WithdrawalLookup(ApiStruct):
    targets: Annotated[list[TargetRequest], msgspec.Meta(max_length=MAX_TARGET_COUNT)]


class WithdrawalLookupResponse(ApiStruct):
    withdrawn_ids: list[UUID]


def validate_targets(request: Request) -> list[TargetRequest]:
    try:
        return msgspec.convert(request.data, WithdrawalLookup).targets
    except msgspec.ValidationError as error:
        raise ValidationError({"targets": str(error)}) from error


class WithdrawalLookupView(TenantView):
    module = None

    @extend_schema(
        operation_id="lookUpWithdrawals",
        request=WithdrawalLookup,
        responses=WithdrawalLookupResponse,
    )
    def post(self, request: Request) -> Response:
        """Answer those of at most 1,000 `targets` that are deleted or hidden from the member."""
        ids_by_type = defaultdict(set)
        for target in validate_targets(request):
            ids_by_type[target.type].add(target.id)
        now = timezone.now()
        withdrawn_ids: set[UUID] = set()
        for target_type, ids in ids_by_type.items():
            withdrawn_ids |= list_withdrawn_ids(self.membership, target_type, ids, now)
        return Response(WithdrawalLookupResponse(withdrawn_ids=sorted(withdrawn_ids)))
