"""The street network and the blocks that it encloses."""

from dataclasses import dataclass
from pathlib import Path
from random import Random
from typing import Literal

import shapely
from shapely import LineString, Point, Polygon

from dev.server.town.shapes import Coordinate, build_curve, list_polygons, snap_line_ends, subdivide_polygons

StreetClass = Literal["primary", "secondary", "residential"]

STREET_WIDTH_METERS: dict[StreetClass, float] = {"primary": 11, "secondary": 9, "residential": 7}
RIVER_NAME = "Fiume Serena"
RIVER = build_curve(
    [
        *[(-9000, 46000), (-2500, 30000), (-6000, 21000), (-500, 14000), (-2200, 9000), (500, 5200), (-300, 2900)],
        *[(420, 1700), (200, 950), (330, 560), (500, 250), (420, -80), (470, -380), (760, -760), (620, -1500)],
        *[(1300, -2800), (500, -5200), (2600, -9000), (1200, -15000), (6500, -22000), (4000, -31000), (9000, -46000)],
    ],
    iteration_count=4,
)

_MAIN_STREETS: list[tuple[str, StreetClass, list[Coordinate]]] = [
    (
        "Via Nazionale",
        "primary",
        [(-900, 3400), (-250, 1700), (-330, 800), (-470, 330), (-430, -150), (-250, -560), (40, -1000), (150, -3400)],
    ),
    (
        "Corso Italia",
        "secondary",
        [
            (-3300, -1500),
            (-2500, -500),
            (-1700, -800),
            (-1300, -260),
            (-760, -170),
            (-400, -20),
            (-130, -24),
            (90, 22),
            (300, 110),
            (640, 70),
            (1000, 260),
            (2300, 200),
            (3000, 900),
            (4200, 700),
        ],
    ),
    (
        "Via Roma",
        "secondary",
        [
            (-325, 880),
            (-120, 640),
            (-90, 300),
            (-14, 110),
            (14, -110),
            (-40, -330),
            (90, -620),
            (30, -830),
            (-50, -920),
        ],
    ),
    (
        "Viale delle Mura",
        "secondary",
        [(-452, 250), (-250, 330), (20, 300), (230, 210), (275, -30), (200, -270), (-80, -320), (-366, -290)],
    ),
    (
        "Viale della Stazione",
        "secondary",
        [
            (-236, -572),
            (60, -520),
            (330, -560),
            (620, -400),
            (720, -120),
            (690, 300),
            (560, 700),
            (900, 1900),
            (500, 2900),
            (1100, 3900),
        ],
    ),
]
_OUTLINE: list[Coordinate] = [
    *[(-700, 60), (-640, 460), (-420, 720), (-60, 770), (240, 560), (620, 560), (840, 240), (830, -260)],
    *[(540, -660), (200, -790), (-260, -770), (-520, -520), (-720, -260), (-700, 60)],
]
_RIVER_BANK_METERS = 48
_MIN_BLOCK_AREA = 900


@dataclass(frozen=True)
class Street:
    name: str
    street_class: StreetClass
    line: LineString

    @property
    def width(self) -> float:
        return STREET_WIDTH_METERS[self.street_class]


def generate_streets(random: Random) -> tuple[list[Street], list[Polygon]]:
    """Return the streets, each after the streets that it joins, and the blocks between them."""
    main_streets: list[Street] = []
    for name, street_class, control_points in _MAIN_STREETS:
        line = snap_line_ends(build_curve(control_points, 4), [street.line for street in main_streets[:1]], 70)
        main_streets.append(Street(name, street_class, line))
    built_area = Polygon(build_curve(_OUTLINE).coords).difference(RIVER.buffer(_RIVER_BANK_METERS))
    main_network = shapely.union_all([street.line.buffer(0.5, cap_style="square") for street in main_streets])
    districts = list_polygons(built_area.difference(main_network.buffer(1.5)))
    blocks, cuts = subdivide_polygons(districts, _get_max_block_area, 0.16, random)

    names = (Path(__file__).parent / "street_names.txt").read_text(encoding="utf-8").splitlines()
    # The longest names go to the longest streets, where their labels fit.
    names = sorted(names[: len(cuts)], key=len)
    name_by_cut = dict(zip(sorted(cuts, key=lambda cut: cut.length), names, strict=True))
    side_streets = [Street(name_by_cut[cut], "residential", cut) for cut in cuts]
    return main_streets + side_streets, [block for block in blocks if block.area > _MIN_BLOCK_AREA]


def _get_max_block_area(block: Polygon) -> float:
    return 10_000 + 30 * block.centroid.distance(Point(0, 0))
