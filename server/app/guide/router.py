"""The guide: FAQ, glossary, application process, limits and usual eligibility."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request

from app.guide.schemas import Guide
from app.guide.service import load_guide


@asynccontextmanager
async def load_guide_at_startup(app: FastAPI) -> AsyncIterator[None]:
    app.state.guide = load_guide(app.state.context.settings.guide_file)
    yield


router = APIRouter(tags=["guide"], lifespan=load_guide_at_startup)


@router.get("/guide")
async def get_guide(request: Request) -> Guide:
    guide: Guide = request.app.state.guide
    return guide
