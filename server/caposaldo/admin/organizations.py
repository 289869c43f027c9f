from collections.abc import Sequence

from sqlmodel import Session, select

from caposaldo.admin.values import parse_id, parse_name
from caposaldo.auth.models import Organization
from caposaldo.core.errors import InputError


def create_organization(session: Session, organization_id: str, name: str) -> Organization:
    if session.get(Organization, parse_id(organization_id)):
        raise InputError(f"organization {organization_id} already exists")
    organization = Organization(id=organization_id, name=parse_name(name))
    session.add(organization)
    session.flush()
    return organization


def rename_organization(session: Session, organization_id: str, name: str) -> None:
    get_organization(session, organization_id).name = parse_name(name)
    session.flush()


def get_organization(session: Session, organization_id: str) -> Organization:
    organization = session.get(Organization, parse_id(organization_id))
    if organization is None:
        raise InputError(f"organization {organization_id} not found; see `caposaldo organization list`")
    return organization


def list_organizations(session: Session) -> Sequence[Organization]:
    return session.exec(select(Organization).order_by(Organization.id)).all()
