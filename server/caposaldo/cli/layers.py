from sqlmodel import Session

from caposaldo.admin.projects import list_layers
from caposaldo.core.errors import InputError
from caposaldo.projects.models import Layer, Project


def get_layer(session: Session, project: Project, key: str) -> Layer:
    layers = {layer.key: layer for layer in list_layers(session, project)}
    if key not in layers:
        raise InputError(f"Project {project.id} has no layer {key!r}. Its layers: {', '.join(layers) or 'none'}.")
    return layers[key]
