"""What the app receives by socket or push. Each subclass of Frame is in the OpenAPI file."""

from uuid import UUID

from foyer.core.responses import ApiStruct


class NotificationPayload(ApiStruct):
    """The content of a `notification` frame, and the `data.body` of a push."""

    id: UUID
    membership_id: UUID
    tenant_id: UUID
    kind: str
    target_type: str
    target_id: UUID
    title: str
    body: str


class SyncRequestPayload(ApiStruct):
    """The `data.body` of a silent Android push that asks the app to reconcile its reminders."""

    is_sync_request: bool


class DeliveryTestPayload(ApiStruct):
    """The `data.body` of the push of `POST /notifications/test`. It has no bell entry."""

    membership_id: UUID
    is_test: bool


class AuthenticationFrame(ApiStruct):
    """The only frame that the app sends."""

    access_token: str


class Frame(ApiStruct, tag_field="event"):
    """A frame that the server sends."""


class ReadyFrame(Frame, tag="ready"):
    """The token is accepted, and the socket serves all of the account's organisations."""


class HeartbeatFrame(Frame, tag="heartbeat"):
    """The socket is open and the account's access is unchanged."""


class UpdateFrame(Frame, tag="update"):
    """The target with this `type` and `id` changed."""

    tenant_id: UUID
    type: str
    id: UUID


class TenantFrame(Frame, tag="tenant"):
    """The organisation's settings, or the member's access to its content, changed."""

    tenant_id: UUID


class WithdrawalFrame(Frame, tag="withdrawal"):
    """The member may no longer see the row with this `id` (null: any row)."""

    tenant_id: UUID
    id: UUID | None


class BellFrame(Frame, tag="bell"):
    """The member's notifications or unread count changed."""

    tenant_id: UUID


class NotificationFrame(Frame, tag="notification"):
    """A notification to show as a banner."""

    notification: NotificationPayload
