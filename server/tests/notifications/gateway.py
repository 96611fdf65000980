import asyncio
import json
from urllib.parse import unquote

from dev.push_gateway.apns import DEVICE_PATH_PREFIX


def get_device_token(request):
    if request.path.startswith(DEVICE_PATH_PREFIX):
        return unquote(request.path.removeprefix(DEVICE_PATH_PREFIX))
    return json.loads(request.body)["message"]["token"]


class GatewaySpy:
    """Records the traffic of a `TlsGateway` and injects faults into its send requests."""

    def __init__(self):
        self.accepted_tokens = []
        self.accepted_pushes = []
        self.oauth_requests = []
        self.send_requests = []
        # Each replaces the fake's own response.
        self.oauth_response = None
        self.send_response = None
        self.response_by_token = {}
        self.queued_responses = []
        # While this is cleared, send requests get no response.
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    def record_push(self, token, push):
        self.accepted_tokens.append(token)
        self.accepted_pushes.append(push)

    async def intercept_request(self, request):
        if request.path == "/token":
            self.oauth_requests.append(request)
            return self.oauth_response
        self.send_requests.append(request)
        await self.is_responding.wait()
        if self.queued_responses:
            return self.queued_responses.pop(0)
        return self.send_response or self.response_by_token.get(get_device_token(request))
