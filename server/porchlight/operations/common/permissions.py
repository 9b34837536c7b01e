from porchlight.errors import ForbiddenError, InvalidFieldsError, ProRequiredError
from porchlight.models import Business, Member, MemberStatus, Plan


def require_owner(member: Member) -> None:
    if not member.is_owner:
        raise ForbiddenError("Only the owner can do this.")


def require_pro(business: Business, feature_name: str) -> None:
    if business.plan is not Plan.PRO:
        raise ProRequiredError(f"{feature_name} is part of Pro.")


def require_write_access(member: Member) -> None:
    if member.is_read_only:
        raise ProRequiredError(
            "Pro has ended, so staff can't make changes. Ask the owner to renew."
        )


def require_bookable_member(member: Member) -> None:
    if member.status is not MemberStatus.ACTIVE:
        raise InvalidFieldsError({"memberId": "Choose someone who is on the team."})
