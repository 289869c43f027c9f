from sqlmodel import Session

from caposaldo.core.database import get_driver_connection
from caposaldo.exports.tables import ExportTable, build_text_table
from caposaldo.projects.models import Layer
from caposaldo.relations.service import list_live_relations

COLUMN_NAMES = ("from_layer", "from_id", "from_title", "to_layer", "to_id", "to_title")
OBJECT_SUMMARY_QUERY = """
    SELECT feature_object.id, layer.key, feature_object.id::text, attributes ->> layer.title_field
    FROM feature_object JOIN layer ON layer.id = layer_id
    WHERE feature_object.id = ANY(%s)
"""


def read_relation_table(session: Session, name: str, layers: list[Layer]) -> ExportTable:
    """Return the live relations that have an end in `layers`."""
    pairs = [(from_id, to_id) for _, from_id, to_id in list_live_relations(session, layers[0].project_id)]
    object_ids = list({object_id for pair in pairs for object_id in pair})
    summaries = {row[0]: row[1:] for row in get_driver_connection(session).execute(OBJECT_SUMMARY_QUERY, [object_ids])}
    layer_keys = {layer.key for layer in layers}
    rows = [
        summaries[from_id] + summaries[to_id]
        for from_id, to_id in pairs
        if summaries[from_id][0] in layer_keys or summaries[to_id][0] in layer_keys
    ]
    return build_text_table(name, COLUMN_NAMES, rows)
