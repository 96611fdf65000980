"""Housing news from the configured press feeds."""

from fastapi import APIRouter

from app.dependencies import SessionDep
from app.news.schemas import NewsList
from app.news.service import list_news_items

router = APIRouter(tags=["news"])


@router.get("/news")
async def list_news(session: SessionDep) -> NewsList:
    """The latest 100 housing articles, newest first."""
    return NewsList(items=await list_news_items(session))
