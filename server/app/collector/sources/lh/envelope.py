"""The envelope that LH's three APIs share: an array of objects that hold named data sets."""

from collections import defaultdict

from app.collector.http_client import ParseError
from app.collector.sources.data_go_kr import Record, load_reply, read_records

OFFICIAL_URL = "https://apply.lh.or.kr"
PROVIDER = "LH"

# An absent data set reads as an empty list.
DataSets = defaultdict[str, list[Record]]


def parse_data_sets(body: bytes) -> DataSets:
    reply = load_reply(body)
    if not isinstance(reply, list) or not all(isinstance(block, dict) for block in reply):
        raise ParseError("the reply is not an array of LH data sets")
    data_sets: DataSets = defaultdict(list)
    for block in reply:
        for name, value in block.items():
            if isinstance(value, list | dict):
                data_sets[name] += read_records(value)
    result_code = next((header["SS_CODE"] for header in data_sets["resHeader"]), None)
    if result_code != "Y":
        raise ParseError(f"the reply has SS_CODE={result_code!r}, expected 'Y'")
    return data_sets
