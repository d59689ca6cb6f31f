"""CSV as a spreadsheet set to Italian reads it."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import datetime
from functools import lru_cache

from tredici.clock import ROME_TIME_ZONE

Cell = str | int | bool | datetime | None
Row = Sequence[Cell]

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
DATE_LIKE_PATTERN = re.compile(r"\d+( ?[-/] ?\d+){1,2}")


def format_cell(cell: Cell) -> str:
    match cell:
        case None:
            return ""
        case bool():
            return "Sì" if cell else "No"
        case datetime():
            return f"{cell.astimezone(ROME_TIME_ZONE):%d/%m/%Y %H:%M}"
        case str() if cell.startswith(FORMULA_PREFIXES) or DATE_LIKE_PATTERN.fullmatch(cell):
            return f"'{cell}"
        case _:
            return str(cell)


def encode_csv(rows: Iterable[Row]) -> bytes:
    buffer = io.StringIO()
    # Most cells repeat. typed=True keeps 1 and True apart.
    format_cached_cell = lru_cache(maxsize=None, typed=True)(format_cell)
    csv.writer(buffer, delimiter=";").writerows(map(format_cached_cell, row) for row in rows)
    return buffer.getvalue().encode("utf-8-sig")
