"""HTML of the fake sites, with the structure and class names of GH 청약센터."""

from collections.abc import Iterable, Mapping
from datetime import date
from html import escape

from app.announcements.enums import ScheduleStepKind, SupplyType
from dev.upstream.post_content import PDF_SIZE_BYTES, build_schedule, format_step_period
from dev.upstream.posts import HousingComplex, Post

TYPE_LABELS = {
    SupplyType.HAPPY: "행복주택",
    SupplyType.NATIONAL: "국민임대",
    SupplyType.INTEGRATED: "통합공공임대",
    SupplyType.PERMANENT: "영구임대",
    SupplyType.PURCHASED: "매입임대",
    SupplyType.JEONSE: "전세임대",
    SupplyType.LONG_TERM_JEONSE: "장기전세",
    SupplyType.PRESALE: "공공분양",
    SupplyType.COMMERCIAL: "상가임대",
    SupplyType.OTHER: "공공임대",
}
STEP_LABELS = {
    ScheduleStepKind.APPLICATION: "온라인접수기간",
    ScheduleStepKind.SHORTLIST_RESULT: "서류제출대상자 발표일",
    ScheduleStepKind.DOCUMENT_SUBMISSION: "서류제출기간",
    ScheduleStepKind.FINAL_RESULT: "당첨자발표일",
}
LIST_COLUMNS = (
    "번호",
    "유형",
    "공고명",
    "지역",
    "첨부",
    "게시일",
    "마감일",
    "상태",
    "경쟁률",
    "조회수",
)
UNIT_COLUMNS = (
    "주택형",
    "전용면적(m²)",
    "금회공급 세대수",
    "임대보증금(원)",
    "월임대료(원)",
    "인터넷청약",
)
STYLE = (
    "body { font: 16px/1.6 sans-serif; max-width: 56em; margin: auto; padding: 20px }"
    "h5 { font-size: 20px; margin: 28px 0 8px } table { border-collapse: collapse; width: 100% }"
    "th, td { border: 1px solid #ccd; padding: 8px } th { background: #eef2f8 }"
)


def render_page(title: str, body: str) -> str:
    return (
        f'<!DOCTYPE html><html lang="ko"><head><meta charset="UTF-8"><title>{escape(title)}</title>'
        '<meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">'
        f"<style>{STYLE}</style></head><body><p>개발용 예시 사이트</p>{body}</body></html>"
    )


def render_heading(text: str) -> str:
    return f'<h5 class="subcont_title">{text}</h5>'


def render_header_row(labels: Iterable[str]) -> str:
    return "<tr>" + "".join(f'<th scope="col">{label}</th>' for label in labels) + "</tr>"


def render_field_table(html_by_label: Mapping[str, object], body_class: str = "") -> str:
    rows = "".join(
        f'<tr><th scope="row">{label}</th><td class="txt_l">{html}</td></tr>'
        for label, html in html_by_label.items()
    )
    return f'<table><tbody class="{body_class}">{rows}</tbody></table>'


def render_list_page(rows: list[str], post_count: int, page_number: int, page_count: int) -> str:
    body = "".join(rows) or '<tr><td colspan="10">등록된 게시물이 없습니다.</td></tr>'
    return render_page(
        "청약공고",
        f'<div class="board_list"><p class="total_txt">총게시물 : <b>{post_count}</b>&nbsp; '
        f'페이지 : <b>{page_number}</b>/{page_count}</p><table class="board_tbl">'
        f"<thead>{render_header_row(LIST_COLUMNS)}</thead><tbody>{body}</tbody></table></div>",
    )


def render_list_row(post: Post, row_number: int, today: date) -> str:
    type_label = TYPE_LABELS[post.supply_type]
    kind_code = "02" if post.revision_tag else "01"
    has_region = post.complexes and post.supply_type is not SupplyType.PURCHASED
    region_name = post.complexes[0].region_name if has_region else "경기도"
    status_label = post.get_status_label(today) if post.apply_end else "-"
    # As on the real site, the region, deadline and status cells have no closing tag.
    return (
        f'<tr><td>{row_number}</td><td>{type_label}</td><td><a href="#a" data-previewYn="N" '
        f'data-pbancNo="{post.id}" data-pbancKndCd="{kind_code}" data-bizTyNm="{type_label}">'
        f"{escape(post.tagged_title)}</a></td><td>{region_name}<td></td>"
        f"<td>{post.posted_date}</td><td>{post.apply_end or '-'}<td>{status_label}"
        f'<td><button type="button" data-pbancNo="{post.id}">확인</button></td><td>0</td></tr>'
    )


def render_detail_page(post: Post, today: date, pdf_url: str | None) -> str:
    link_text = escape(f"{post.title}.pdf ({PDF_SIZE_BYTES} Byte)")
    header_fields = {
        "공고명": f"<b>{escape(post.tagged_title)}</b>",
        "공고상태": post.get_status_label(today),
        "유형": TYPE_LABELS[post.supply_type],
        "공고일": f"{post.posted_date:%Y.%m.%d}",
        "공고문": f'<p><a href="{escape(pdf_url)}">{link_text}</a></p>' if pdf_url else "",
    }
    office_fields = {"소재지": "경기도 수원시 영통구 이의동", "접수처 운영기간": "~"}
    is_free_text = post.supply_type is SupplyType.PURCHASED or not post.complexes
    sections = [
        render_heading("상세정보") + render_field_table(header_fields),
        render_notice(post) if is_free_text else render_complexes(post, today),
        render_heading("접수처 정보") + render_field_table(office_fields, "tb_infofc"),
    ]
    return render_page(post.tagged_title, f'<div class="sub_textbox">{"".join(sections)}</div>')


def render_notice(post: Post) -> str:
    region_names = " / ".join(housing.region_name for housing in post.complexes)
    period = format_step_period(build_schedule(post)[ScheduleStepKind.APPLICATION])
    lines = [
        f"■ 모집지역 : {region_names or '경기도 전역'}",
        f"■ 접수기간 : {period or '추후 별도 안내'}",
        "■ 신청자격과 임대조건은 첨부한 공고문에서 확인하시기 바랍니다.",
    ]
    notice = f'<div class="bg_box"><span>{"<br/>".join(lines)}</span></div>'
    return render_heading("안내사항") + notice


def render_complexes(post: Post, today: date) -> str:
    schedule = build_schedule(post)
    schedule_items = "".join(
        f'<li class="mt5"><span><b>{label} : </b>{format_step_period(schedule[kind])}</span></li>'
        for kind, label in STEP_LABELS.items()
        if schedule[kind].date
    )
    return render_heading("공급정보") + "".join(
        f'<div id="tab{number}">{render_complex(housing, post.get_status_label(today))}'
        f'{render_heading("공급일정")}<ul class="bul_list">{schedule_items}</ul></div>'
        for number, housing in enumerate(post.complexes, start=1)
    )


def render_complex(housing: HousingComplex, status_label: str) -> str:
    fields = {
        "지구명": escape(housing.name),
        "소재지": f"<span>{escape(housing.address)}</span>",
        "전용면적(m²)": housing.area_range,
        "모집호수": housing.unit_count,
    }
    unit_rows = "".join(
        f'<tr class="tb_house_con"><td>{unit.unit_type} {unit.category}</td><td>{unit.area_m2}</td>'
        f"<td>{unit.unit_count}</td><td>공고문 확인</td><td>공고문 확인</td>"
        f"<td>{status_label}</td></tr>"
        for unit in housing.units
    )
    return (
        f"{render_field_table(fields)}{render_heading('주택형 안내')}"
        f'<table><tbody class="tb_house">{render_header_row(UNIT_COLUMNS)}{unit_rows}'
        "</tbody></table>"
    )
