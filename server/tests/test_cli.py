import json
import subprocess
import sys

import pytest

from app.cli import PARSER_BY_FORMAT, main
from tests.collector.support.api_replies import (
    build_lh_row,
    build_myhome_row,
    render_lh_reply,
    render_myhome_reply,
)
from tests.collector.support.gh_pages import GhPost, render_detail_page, render_list_page


@pytest.fixture
def input_path(tmp_path):
    return tmp_path / "response"


@pytest.mark.parametrize(
    ("format_name", "body", "expected_fields"),
    [
        ("gh-list", render_list_page([GhPost()]), {"sourceId": "1", "supplyType": "happy"}),
        (
            "lh-list",
            render_lh_reply(dsList=[build_lh_row()]),
            {"sourceId": "0100", "applyEnd": "2027-01-27"},
        ),
        (
            "myhome",
            render_myhome_reply([build_myhome_row()], 1),
            {"sourceId": "500", "regions": ["41570"]},
        ),
    ],
    ids=["gh-list", "lh-list", "myhome"],
)
def test_prints_list_with_api_field_names(
    input_path, capsys, clock, format_name, body, expected_fields
):
    input_path.write_bytes(body)

    main(["parse", format_name, str(input_path)], clock)

    [announcement] = json.loads(capsys.readouterr().out)
    assert {name: announcement[name] for name in expected_fields} == expected_fields


def test_prints_detail_without_any_settings(input_path, pytestconfig):
    input_path.write_bytes(render_detail_page(GhPost()))
    command = [sys.executable, "-m", "app.cli", "parse", "gh-detail", input_path]

    output = subprocess.check_output(command, cwd=pytestconfig.rootpath, env={})

    assert json.loads(output)["supplyUnits"][0]["exclusiveAreaM2"] == 26.5


@pytest.mark.parametrize("format_name", PARSER_BY_FORMAT)
@pytest.mark.parametrize("body", [b"", b"<html>\n<body>error</body></html>", b"\xff\xfe\0"])
def test_exits_with_one_line_for_unparseable_file(input_path, format_name, body):
    input_path.write_bytes(body)

    with pytest.raises(SystemExit, match=rf"\ACannot parse .+ as {format_name}: .+\Z"):
        main(["parse", format_name, str(input_path)])


def test_exits_with_one_line_for_missing_file(input_path):
    with pytest.raises(SystemExit, match=r"\ACannot read .+: No such file or directory\Z"):
        main(["parse", "gh-list", str(input_path)])


def test_exits_for_list_with_an_invalid_row(input_path):
    input_path.write_bytes(render_list_page([GhPost(1), GhPost(2, title="")]))

    with pytest.raises(SystemExit, match="list row 2: 공고명 is missing"):
        main(["parse", "gh-list", str(input_path)])
