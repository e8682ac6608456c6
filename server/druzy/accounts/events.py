from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def send_user_event(user_id: UUID, event: dict[str, str]) -> None:
    """Send `event`, as it is, to the user's open WebSockets once the transaction commits.

    Delivery is best effort, and a failure is only logged: clients also poll.
    """

    def send_event() -> None:
        async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(
            get_user_group_name(user_id), {"type": "forward.event", "event": event}
        )

    transaction.on_commit(send_event, robust=True)
