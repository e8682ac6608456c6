import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import ValidationError

from druzy.accounts.events import get_user_group_name
from druzy.accounts.models import AuthToken
from druzy.accounts.serializers import TokenFrameSerializer
from druzy.accounts.tokens import find_token, is_token_active
from druzy.core.serializers import validate_data

AUTHENTICATION_TIMEOUT_SECONDS = 10
INVALID_TOKEN_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_CLOSE_CODE = 4408


class UserEventConsumer(AsyncWebsocketConsumer):
    """Streams one user's events. The token comes in the first frame, because URLs get logged."""

    token: AuthToken | None = None

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.token:
            group_name = get_user_group_name(self.token.user_id)
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token:
            return
        self.timeout_task.cancel()
        self.token = await authenticate_frame(text_data or "")
        if self.token is None:
            await self.close(INVALID_TOKEN_CLOSE_CODE)
            return
        group_name = get_user_group_name(self.token.user_id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send(json.dumps({"type": "ready"}))

    async def forward_event(self, message: dict[str, Any]) -> None:
        if self.token and await database_sync_to_async(is_token_active)(self.token):
            await self.send(json.dumps(message["event"]))
        else:
            await self.close(INVALID_TOKEN_CLOSE_CODE)

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(AUTHENTICATION_TIMEOUT_CLOSE_CODE)


@database_sync_to_async
def authenticate_frame(text: str) -> AuthToken | None:
    try:
        frame = validate_data(TokenFrameSerializer, json.loads(text))
    except (RecursionError, ValueError, ValidationError):
        return None
    return find_token(frame["token"])
