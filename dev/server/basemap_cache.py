"""Keeps the rendered demo basemap between runs, because rendering takes most of the seeding time."""

import os
import sys
from hashlib import sha256
from pathlib import Path

from dev.server.settings import DATA_DIRECTORY
from dev.server.town.layout import TownLayout
from dev.server.town.mbtiles import write_mbtiles

_GENERATOR_DIRECTORY = Path(__file__).parent / "town"


def get_basemap_path(layout: TownLayout) -> Path:
    """Return the MBTiles file of the generator's current source, rendering it if it is absent."""
    source = b"".join(path.read_bytes() for path in sorted(_GENERATOR_DIRECTORY.glob("*.*")))
    basemap_path = DATA_DIRECTORY / f"demo-basemap-{sha256(source).hexdigest()[:12]}.mbtiles"
    if not basemap_path.exists():
        print("Drawing the demo town's map, once.", file=sys.stderr)
        DATA_DIRECTORY.mkdir(exist_ok=True)
        temporary_path = basemap_path.with_suffix(f".{os.getpid()}.tmp")
        write_mbtiles(layout, temporary_path)
        temporary_path.replace(basemap_path)
    return basemap_path
