from collections.abc import Sequence
from datetime import date

from sqlmodel import Session, col, delete, select

from caposaldo.admin.organizations import get_organization
from caposaldo.admin.values import parse_email, parse_name
from caposaldo.auth.models import Language, Role, User, build_user_id
from caposaldo.core.database import get_current_time
from caposaldo.core.errors import InputError
from caposaldo.core.time_zone import get_end_of_day
from caposaldo.projects.models import Membership
from caposaldo.sync.models import DeviceReport


def add_user(
    session: Session,
    *,
    email: str,
    organization_id: str,
    name: str,
    role: Role,
    licence_last_day: date,
    language: Language = "it",
) -> User:
    """Add a user, or add a removed one again. The invitation job finds the row, so no broker is needed here."""
    email = parse_email(email)
    existing_user = session.get(User, build_user_id(email))
    if existing_user and existing_user.removed_at is None:
        raise InputError(f"user {email} already exists; change it with `caposaldo user update`")
    if existing_user:
        session.delete(existing_user)
        session.flush()
    user = User(
        id=build_user_id(email),
        email=email,
        organization_id=get_organization(session, organization_id).id,
        display_name=parse_name(name),
        role=role,
        language=language,
        licence_valid_until=get_end_of_day(licence_last_day),
    )
    session.add(user)
    session.flush()
    return user


def update_user(
    session: Session,
    email: str,
    *,
    name: str | None = None,
    role: Role | None = None,
    licence_last_day: date | None = None,
    language: Language | None = None,
) -> User:
    """Change the values that are not None."""
    user = get_user(session, email)
    if name is not None:
        user.display_name = parse_name(name)
    if role is not None:
        user.role = role
    if licence_last_day is not None:
        user.licence_valid_until = get_end_of_day(licence_last_day)
    if language is not None:
        user.language = language
    session.flush()
    return user


def revoke_licence(session: Session, email: str) -> User:
    user = get_user(session, email)
    user.licence_valid_until = None
    session.flush()
    return user


def remove_user(session: Session, email: str) -> User:
    user = get_user(session, email)
    user.removed_at = get_current_time()
    session.exec(delete(Membership).where(col(Membership.user_id) == user.id))
    session.exec(delete(DeviceReport).where(col(DeviceReport.user_id) == user.id))
    session.flush()
    return user


def get_user(session: Session, email: str) -> User:
    user = session.exec(select(User).where(User.email == parse_email(email), col(User.removed_at).is_(None))).first()
    if user is None:
        raise InputError(f"user {email} not found; add it with `caposaldo user add`")
    return user


def list_users(session: Session, organization_id: str | None = None) -> Sequence[User]:
    query = select(User).where(col(User.removed_at).is_(None)).order_by(User.organization_id, User.email)
    if organization_id is not None:
        query = query.where(User.organization_id == get_organization(session, organization_id).id)
    return session.exec(query).all()
