"""The boards of GH 청약센터 and their addresses."""

from dataclasses import dataclass

OFFICIAL_URL = "https://apply.gh.or.kr"
PROVIDER = "GH"


@dataclass(frozen=True)
class Board:
    source_name: str
    code: str
    list_action: str

    def build_list_url(self, base_url: str, page_number: int) -> str:
        return f"{base_url}/sb/sr/{self.code}/{self.list_action}.do?pageIndex={page_number}"

    def build_detail_url(self, base_url: str, query: str) -> str:
        return f"{base_url}/sb/sr/{self.code}/selectPbancDetailView.do?{query}"


RENTAL_BOARD = Board("gh_rental", "sr7150", "selectPbancRentHouseList")
PURCHASED_BOARD = Board("gh_purchased", "sr7155", "selectPbancRentHouseList")
COMMERCIAL_BOARD = Board("gh_commercial", "sr7170", "selectPbancRentSopsrtList")
BOARDS = (RENTAL_BOARD, PURCHASED_BOARD, COMMERCIAL_BOARD)


def find_board(type_name: str) -> Board:
    """Return the board of a saved page, whose address is unknown."""
    if "상가" in type_name:
        return COMMERCIAL_BOARD
    return PURCHASED_BOARD if "매입" in type_name else RENTAL_BOARD
