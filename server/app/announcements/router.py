"""The announcement list, its details and its change notifications."""

import re
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, HTTPException, Path, Query, Request, Response, WebSocket

from app.announcements.cache import AnnouncementCache
from app.announcements.changes import ChangeFeed, send_changes
from app.announcements.schemas import AnnouncementDetail, AnnouncementList
from app.announcements.since import Since
from app.scheduling import run_in_background
from app.schemas import ErrorResponse

ANNOUNCEMENT_ID_PATTERN = re.compile(r"[\w-]{1,100}", re.ASCII)
SINCE_DESCRIPTION = (
    "The `nextSince` of the previous response. A value without a UTC offset is in Korean time."
)
NOT_MODIFIED_RESPONSE: dict[str, Any] = {"description": "The body matches `If-None-Match`."}

router = APIRouter(tags=["announcements"], responses={304: NOT_MODIFIED_RESPONSE})


@router.get("/announcements", response_model=AnnouncementList)
async def list_announcements(
    request: Request, since: Annotated[Since, Query(description=SINCE_DESCRIPTION)] = None
) -> Response:
    """Return the changes after `since`, or a snapshot if they cannot be listed."""
    cache: AnnouncementCache = request.app.state.announcement_cache
    body = await cache.get_list(since)
    return body.create_response(request)


@router.get(
    "/announcements/{id}",
    response_model=AnnouncementDetail,
    responses={404: {"model": ErrorResponse}},
)
async def get_announcement(
    request: Request, announcement_id: Annotated[str, Path(alias="id")]
) -> Response:
    cache: AnnouncementCache = request.app.state.announcement_cache
    is_valid_id = ANNOUNCEMENT_ID_PATTERN.fullmatch(announcement_id)
    body = await cache.get_detail(announcement_id) if is_valid_id else None
    if body is None:
        raise HTTPException(HTTPStatus.NOT_FOUND, "No announcement has this id")
    return body.create_response(request)


@router.websocket("/announcements/changes")
async def stream_changes(websocket: WebSocket) -> None:
    """Send `{"type": "changed"}` after a commit. Messages from the client are ignored."""
    feed: ChangeFeed = websocket.app.state.change_feed
    with feed.open_subscription() as changed_event:
        await websocket.accept()
        async with run_in_background(send_changes(websocket, changed_event)):
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
