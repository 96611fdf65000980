"""The development push gateway: a fake FCM that forwards each push to `FakePushService`."""

import asyncio
from collections import defaultdict
from contextlib import suppress
from pathlib import Path

from fastapi import FastAPI, Request, Response, WebSocket, WebSocketDisconnect
from fastapi.middleware.cors import CORSMiddleware

from app.clock import Clock, get_current_time
from app.notifications.senders.credentials import load_service_account
from app.scheduling import run_in_background
from dev.push_gateway.fcm import FakeFcm
from dev.push_gateway.messages import AcceptedPush, GatewayRequest


class PushRelay:
    """Keeps the accepted pushes of each token, and forwards new ones to its open WebSockets."""

    def __init__(self) -> None:
        self.pushes_by_token: defaultdict[str, list[AcceptedPush]] = defaultdict(list)
        self._queues_by_token: defaultdict[str, set[asyncio.Queue[AcceptedPush]]] = defaultdict(set)

    def publish_push(self, token: str, push: AcceptedPush) -> None:
        self.pushes_by_token[token].append(push)
        for queue in self._queues_by_token[token]:
            queue.put_nowait(push)

    async def stream_pushes(self, websocket: WebSocket, token: str) -> None:
        queue: asyncio.Queue[AcceptedPush] = asyncio.Queue()

        async def forward_pushes() -> None:
            with suppress(WebSocketDisconnect):
                while True:
                    await websocket.send_text((await queue.get()).model_dump_json())

        self._queues_by_token[token].add(queue)
        try:
            await websocket.accept()
            async with run_in_background(forward_pushes()):
                # The client sends nothing; reading detects its disconnection.
                async for _ in websocket.iter_text():
                    pass
        finally:
            self._queues_by_token[token].remove(queue)


def create_gateway_app(service_account_file: Path, clock: Clock = get_current_time) -> FastAPI:
    """`clock` must agree with the sender's clock, because the gateway verifies the JWT's times."""
    relay = PushRelay()
    fcm = FakeFcm(load_service_account(service_account_file), clock, relay.publish_push)
    app = FastAPI(title="Fake push gateway")
    app.add_middleware(CORSMiddleware, allow_origins=["*"])
    app.add_api_websocket_route("/devices/{token}/pushes", relay.stream_pushes)

    @app.get("/devices/{token}/pushes")
    async def list_pushes(token: str) -> list[AcceptedPush]:
        return relay.pushes_by_token[token]

    @app.post("/token")
    @app.post("/v1/projects/{project_id}/messages:send")
    async def handle_fcm_request(request: Request) -> Response:
        response = fcm.handle_request(
            GatewayRequest(request.url.path, request.headers, await request.body())
        )
        return Response(response.body, response.status, response.headers)

    return app
