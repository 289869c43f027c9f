from collections.abc import Sequence

from sqlmodel import Session, select

from caposaldo.admin.users import get_user
from caposaldo.auth.models import User
from caposaldo.core.errors import InputError
from caposaldo.projects.models import Membership, Project


def add_member(session: Session, project: Project, email: str) -> None:
    user = get_user(session, email)
    if user.organization_id != project.organization_id:
        raise InputError(
            f"user {user.email} belongs to organization {user.organization_id}, "
            f"but project {project.id} belongs to {project.organization_id}"
        )
    session.merge(Membership(user_id=user.id, project_id=project.id))
    session.flush()


def remove_member(session: Session, project: Project, email: str) -> None:
    membership = session.get(Membership, {"user_id": get_user(session, email).id, "project_id": project.id})
    if membership is None:
        raise InputError(f"user {email} is not a member of project {project.id}")
    session.delete(membership)
    session.flush()


def list_members(session: Session, project: Project) -> Sequence[User]:
    query = select(User).join(Membership).where(Membership.project_id == project.id).order_by(User.email)
    return session.exec(query).all()
