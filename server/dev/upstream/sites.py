"""The state of the fake announcement sites."""

from collections import Counter
from datetime import date
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request

from app.clock import Clock, to_korean_date
from dev.upstream.posts import Post, load_sample_posts


class FakeSites:
    """Samples keep their ids across restarts, and their dates follow the day of the start."""

    def __init__(self, published_posts_file: Path, clock: Clock) -> None:
        self.clock = clock
        self.lh_posts = load_sample_posts("lh", self.today)
        self.municipal_posts = load_sample_posts("myhome", self.today)
        self._gh_sample_posts = load_sample_posts("gh", self.today)
        # The database outlives this process, so the pages of published posts must too.
        self._published_posts_file = published_posts_file
        published_posts_file.touch()
        json_lines = published_posts_file.read_bytes().splitlines()
        self.published_posts = [Post.model_validate_json(line) for line in json_lines]
        self._initial_gh_posts = self.gh_posts
        self._scan_count_by_board: Counter[str] = Counter()

    @property
    def today(self) -> date:
        return to_korean_date(self.clock())

    @property
    def gh_posts(self) -> list[Post]:
        return self._gh_sample_posts + self.published_posts

    def get_listed_gh_posts(self, board: str, page_number: int) -> list[Post]:
        """Hide new posts from a board's first scan, which the collector stores without pushes."""
        if page_number == 1:
            self._scan_count_by_board[board] += 1
        return self.gh_posts if self._scan_count_by_board[board] > 1 else self._initial_gh_posts

    def add_published_post(self, post: Post) -> None:
        with self._published_posts_file.open("a", encoding="utf-8") as file:
            print(post.model_dump_json(), file=file)
        self.published_posts.append(post)


async def get_sites(request: Request) -> FakeSites:
    sites: FakeSites = request.app.state.sites
    return sites


SitesDep = Annotated[FakeSites, Depends(get_sites)]
