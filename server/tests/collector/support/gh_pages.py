"""Builds the smallest pages that have the structure of GH's."""

from dataclasses import dataclass

PAGE_SIZE = 10
LIST_COLUMNS = ("번호", "유형", "공고명", "지역", "게시일", "마감일", "상태")
UNIT_COLUMNS = ("주택형", "전용면적(m²)", "금회공급 세대수", "임대보증금(원)", "월임대료(원)")
SUWON_ADDRESS = "경기도 수원시 영통구 이의동 1"
HANAM_ADDRESS = "경기도 하남시 망월동 2"


@dataclass
class GhPost:
    """A happy housing post in Suwon that is new and upcoming at the fake clock's default time."""

    number: int = 1
    title: str = "까치마을 행복주택 입주자 모집공고"
    type_name: str = "행복주택"
    kind_code: str = "01"
    posted_date: str = "2027-01-13"
    deadline: str = "2027-01-27"
    status: str = "공고중"
    addresses: tuple[str, ...] = (SUWON_ADDRESS,)
    unit_columns: tuple[str, ...] = UNIT_COLUMNS
    unit_cells: tuple[str, ...] = ("26A,B 청년", "26.5", "12", "공고문 확인", "공고문 확인")
    schedule: tuple[str, ...] = ("온라인접수기간 : 2027.01.25 10:00 ~ 2027.01.27 17:00",)
    file_links: str = ""
    office_period: str = "~"
    body: str = ""


def render_document(content):
    return f"<!DOCTYPE html><html><body>{content}</body></html>".encode()


def render_cells(tag_name, texts):
    return "".join(f"<{tag_name}>{text}</{tag_name}>" for text in texts)


def render_fields(fields):
    return "".join(
        f'<tr><th scope="row">{name}</th><td>{value}</td></tr>' for name, value in fields.items()
    )


def render_file_link(name, file_number=1, size_bytes=1000, origin=""):
    href = f"{origin}/sr/sr7150/selectFileDown.do?pbancNo=1&amp;atchFileDtlSn={file_number}"
    return f'<a href="{href}">{f"{name} ({size_bytes} Byte)" if name else "<img>"}</a>'


def render_list_row(post):
    """The region, deadline and status cells have no closing tag, as on the real site."""
    return f"""<tr><td>1</td><td>{post.type_name}</td>
        <td><a data-pbancno="{post.number}" data-pbanckndcd="{post.kind_code}"
            data-previewyn="N">{post.title}</a></td>
        <td>성남시<td>{post.posted_date}</td><td>{post.deadline}<td>{post.status}</tr>"""


def render_list_page(posts, page_number=1):
    page_posts = posts[(page_number - 1) * PAGE_SIZE : page_number * PAGE_SIZE]
    page_count = max(len(posts) - 1, 0) // PAGE_SIZE + 1
    rows = "".join(map(render_list_row, page_posts)) or "<tr><td>게시물이 없습니다</td></tr>"
    return render_document(
        f"""<p class="total_txt">총게시물 : {len(posts)} 페이지 : {page_number}/{page_count}</p>
        <table class="board_tbl"><thead><tr>{render_cells("th", LIST_COLUMNS)}</tr></thead>
        <tbody>{rows}</tbody></table>"""
    )


def render_complex(post, tab_number, address):
    schedule = "".join(f'<li class="mt5">{item}</li>' for item in post.schedule)
    return f"""<div id="tab{tab_number}">
        <table>{render_fields({"지구명": f"까치 {tab_number}단지", "소재지": address})}</table>
        <table><tr>{render_cells("th", post.unit_columns)}</tr>
        <tr class="tb_house_con">{render_cells("td", post.unit_cells)}</tr></table>
        <ul>{schedule}</ul></div>"""


def render_detail_page(post):
    header = {
        "공고명": post.title,
        "공고상태": post.status,
        "유형": post.type_name,
        "공고일": post.posted_date,
        "공고문": post.file_links,
    }
    office = {"소재지": "경기도 의정부시 시민로 1", "접수처 운영기간": post.office_period}
    tabs = "".join(render_complex(post, *tab) for tab in enumerate(post.addresses, start=1))
    return render_document(
        f"""<div class="sub_textbox"><table>{render_fields(header)}</table>{tabs}
        <table><tbody class="tb_infofc">{render_fields(office)}</tbody></table>
        <div class="bg_box">{post.body}</div></div>"""
    )
