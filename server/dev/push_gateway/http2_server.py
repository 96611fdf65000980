"""A minimal HTTP/2 server. Unlike an ASGI server, it can change its stream limit at any time."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import cast

from h2 import events
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.exceptions import ProtocolError
from h2.settings import SettingCodes, Settings

from dev.push_gateway.messages import GatewayRequest, GatewayResponse

RequestHandler = Callable[[GatewayRequest], Awaitable[GatewayResponse]]

# Header processing is reduced so that the gateway limits a benchmarked sender less.
H2_CONFIGURATION = H2Configuration(
    client_side=False,
    validate_outbound_headers=False,
    normalize_outbound_headers=False,
    normalize_inbound_headers=False,
)


class Http2ServerProtocol(asyncio.Protocol):
    """One connection. It closes if the client exceeds the stream limit."""

    def __init__(self, handle_request: RequestHandler, stream_limit: int) -> None:
        self._handle_request = handle_request
        self._connection = H2Connection(H2_CONFIGURATION)
        self._connection.local_settings = Settings(
            client=False, initial_values={SettingCodes.MAX_CONCURRENT_STREAMS: stream_limit}
        )
        self._partial_requests: dict[int, tuple[dict[str, str], bytearray]] = {}
        self._response_tasks: dict[int, asyncio.Task[None]] = {}
        self._transport: asyncio.Transport | None = None

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        self._transport = cast(asyncio.Transport, transport)
        self._connection.initiate_connection()
        self._flush_frames()

    def connection_lost(self, exc: Exception | None) -> None:
        self._transport = None
        for task in self._response_tasks.values():
            task.cancel()

    def data_received(self, data: bytes) -> None:
        try:
            for event in self._connection.receive_data(data):
                self._handle_event(event)
        except ProtocolError:
            self.abort_connection()
        self._flush_frames()

    def is_open(self) -> bool:
        return self._transport is not None

    def set_stream_limit(self, limit: int) -> None:
        self._connection.update_settings({SettingCodes.MAX_CONCURRENT_STREAMS: limit})
        self._flush_frames()

    def abort_connection(self) -> None:
        if self._transport is not None:
            self._transport.abort()
            self.connection_lost(None)

    def _handle_event(self, event: events.Event) -> None:
        match event:
            case events.RequestReceived(stream_id=stream_id):
                headers = {name.decode(): value.decode() for name, value in event.headers}
                self._partial_requests[stream_id] = (headers, bytearray())
            case events.DataReceived(stream_id=stream_id):
                self._partial_requests[stream_id][1].extend(event.data)
                self._connection.acknowledge_received_data(event.flow_controlled_length, stream_id)
            case events.StreamEnded(stream_id=stream_id):
                headers, body = self._partial_requests.pop(stream_id)
                request = GatewayRequest(headers[":path"], headers, bytes(body))
                task = asyncio.create_task(self._send_response(stream_id, request))
                self._response_tasks[stream_id] = task
            case events.StreamReset(stream_id=stream_id) if stream_id in self._response_tasks:
                self._response_tasks.pop(stream_id).cancel()
            case events.ConnectionTerminated():
                self.abort_connection()

    async def _send_response(self, stream_id: int, request: GatewayRequest) -> None:
        response = await self._handle_request(request)
        del self._response_tasks[stream_id]
        headers = [(":status", str(response.status)), *response.headers.items()]
        self._connection.send_headers(stream_id, headers, end_stream=not response.body)
        if response.body:
            self._connection.send_data(stream_id, response.body, end_stream=True)
        # Deferred, so that the responses of one event loop iteration share one write.
        asyncio.get_running_loop().call_soon(self._flush_frames)

    def _flush_frames(self) -> None:
        if self._transport is not None and (data := self._connection.data_to_send()):
            self._transport.write(data)
