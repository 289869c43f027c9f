"""Device sync reports, and the team view built from them."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from caposaldo.auth.models import User
from caposaldo.core.database import get_current_time
from caposaldo.projects.models import Membership, Project
from caposaldo.sync.models import DeviceReport
from caposaldo.sync.schemas import DeviceReportRequest, MemberStatus


def store_device_report(session: Session, user: User, report: DeviceReportRequest) -> None:
    """Replace the previous report of this user, device and project."""
    values = report.model_dump(by_alias=False) | {"user_id": user.id, "reported_at": get_current_time()}
    session.exec(insert(DeviceReport).values(values).on_conflict_do_update("device_report_pkey", set_=values))


def list_member_statuses(session: Session, project: Project) -> list[MemberStatus]:
    members = session.exec(
        select(User)
        .join(Membership)
        .where(Membership.project_id == project.id, User.organization_id == project.organization_id)
        .where(col(User.removed_at).is_(None))
        .order_by(User.display_name)
    ).all()
    reports = session.exec(select(DeviceReport).where(DeviceReport.project_id == project.id)).all()
    return [_summarize_reports(user, [report for report in reports if report.user_id == user.id]) for user in members]


def _summarize_reports(user: User, reports: list[DeviceReport]) -> MemberStatus:
    return MemberStatus(
        user_id=user.id,
        display_name=user.display_name,
        role=user.role,
        last_sync_at=max((report.reported_at for report in reports), default=None),
        pending_count=sum(report.pending_count for report in reports),
        failed_count=sum(report.failed_count for report in reports),
        conflict_object_ids=sorted({object_id for report in reports for object_id in report.conflict_object_ids}),
    )
