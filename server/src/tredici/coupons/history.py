from tredici.audit.models import AuditKind
from tredici.audit.schemas import AuditDetails
from tredici.audit.service import record_event
from tredici.coupons.models import Coupon
from tredici.leagues.context import LeagueContext


def record_coupon_event(
    context: LeagueContext, kind: AuditKind, coupon: Coupon, details: AuditDetails | None = None
) -> None:
    """Record an audit event with `details` plus the coupon's matchday and category."""
    coupon_fields = {"matchday": coupon.matchday, "category_name": coupon.category.name}
    all_details = (details or AuditDetails()).model_copy(update=coupon_fields)
    record_event(context, kind, all_details, coupon_published_at=coupon.published_at)
