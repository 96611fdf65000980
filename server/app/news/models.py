"""The news_articles table."""

from datetime import datetime

from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from app.database import create_enum_type
from app.news.schemas import NewsTag


class NewsArticle(SQLModel, table=True):
    __tablename__ = "news_articles"

    id: str = Field(primary_key=True)
    title: str
    # The title's letters and digits. It identifies a release that is posted under several ids.
    title_key: str = Field(index=True)
    source: str
    published_at: datetime = Field(index=True)
    tag: NewsTag = Field(sa_column=Column(create_enum_type(NewsTag), nullable=False))
    summary: str
    url: str
