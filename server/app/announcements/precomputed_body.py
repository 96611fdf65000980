"""A JSON body that is serialized and compressed once and then sent to many clients."""

import gzip
from hashlib import sha256
from http import HTTPStatus

from fastapi import Request, Response

from app.schemas import ApiModel


class PrecomputedBody:
    def __init__(self, model: ApiModel) -> None:
        json_bytes = model.model_dump_json().encode()
        self._gzip_bytes = gzip.compress(json_bytes)
        # Weak, because both encodings share it. A content hash is equal on all replicas.
        self._etag = f'W/"{sha256(json_bytes).hexdigest()[:32]}"'

    def create_response(self, request: Request) -> Response:
        # "no-cache" lets a client store the body, but not reuse it without revalidation.
        headers = {"ETag": self._etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        if self._etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        headers["Content-Type"] = "application/json"
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            return Response(self._gzip_bytes, headers=headers | {"Content-Encoding": "gzip"})
        return Response(gzip.decompress(self._gzip_bytes), headers=headers)
