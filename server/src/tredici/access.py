"""Authorization of league routes: the only source of a LeagueContext."""

from dataclasses import dataclass
from functools import cache
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import Executable, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tredici.auth.dependencies import Claims
from tredici.auth.models import AuthSession
from tredici.auth.sessions import InvalidSessionError, extend_session_if_due
from tredici.clock import Clock
from tredici.coupons.closing import close_overdue_coupons, is_overdue
from tredici.coupons.models import Coupon
from tredici.errors import ErrorCode, ForbiddenError, NotFoundError
from tredici.leagues.changes import LockMode, ResourceModel, lock_league, select_league_id
from tredici.leagues.context import LeagueContext
from tredici.leagues.models import League, Player, Season
from tredici.runtime import AppRuntime, Database


@cache
def build_access_statement(model: ResourceModel) -> Executable:
    """Select the session, league, current season and active membership in one statement."""
    has_overdue_coupon = exists().where(Coupon.league_id == League.id, is_overdue(bindparam("now")))
    is_caller = (Player.league_id == League.id) & (Player.user_id == AuthSession.user_id)
    return (
        select(
            AuthSession.expires_at,
            League.id.label("league_id"),
            League.revision,
            Season.id.label("season_id"),
            Player.id.label("player_id"),
            Player.role,
            Player.joined_at,
            has_overdue_coupon.label("has_overdue_coupon"),
        )
        .select_from(AuthSession)
        .outerjoin(League, League.id == select_league_id(model))
        .outerjoin(Season, (Season.league_id == League.id) & Season.ended_at.is_(None))
        .outerjoin(Player, is_caller & Player.active)
        .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
    )


def check_organizer(context: LeagueContext) -> LeagueContext:
    if not context.is_organizer:
        raise ForbiddenError(ErrorCode.NOT_AN_ORGANIZER, "The caller is not an organizer")
    return context


@dataclass(frozen=True)
class LeagueAccess:
    """Authorizes the caller in the league of the `model` row `resource_id`.

    Reads use `require_*`. Writes use `lock_*`, which checks membership and reads the clock under
    the league's lock. All but `lock_for_submission` close overdue coupons first, so services can
    rely on `Coupon.status` whether or not the closing job has run.
    """

    db: AsyncSession
    clock: Clock
    session_id: UUID

    async def require_member(
        self, resource_id: UUID, model: ResourceModel = League
    ) -> LeagueContext:
        context, has_overdue_coupon = await self._load_context(resource_id, model)
        while has_overdue_coupon:
            await close_overdue_coupons(self.db, context.league_id, context.now)
            context, has_overdue_coupon = await self._load_context(resource_id, model)
        return context

    async def require_organizer(
        self, resource_id: UUID, model: ResourceModel = League
    ) -> LeagueContext:
        return check_organizer(await self.require_member(resource_id, model))

    async def lock_as_member(
        self, resource_id: UUID, model: ResourceModel = League
    ) -> LeagueContext:
        await lock_league(self.db, resource_id, model)
        return await self.require_member(resource_id, model)

    async def lock_as_organizer(
        self, resource_id: UUID, model: ResourceModel = League
    ) -> LeagueContext:
        return check_organizer(await self.lock_as_member(resource_id, model))

    async def lock_for_submission(self, coupon_id: UUID) -> LeagueContext:
        # Closing here would upgrade the shared lock and deadlock with another submission.
        await lock_league(self.db, coupon_id, Coupon, LockMode.SHARED)
        context, _ = await self._load_context(coupon_id, Coupon)
        return context

    async def _load_context(
        self, resource_id: UUID, model: ResourceModel
    ) -> tuple[LeagueContext, bool]:
        """Return the context and whether the league has an overdue coupon."""
        now = self.clock.now()
        parameters = {"resource_id": resource_id, "session_id": self.session_id, "now": now}
        row = (await self.db.execute(build_access_statement(model), parameters)).one_or_none()
        if row is None:
            raise InvalidSessionError
        if row.league_id is None:
            raise NotFoundError(ErrorCode.NOT_FOUND, f"No {model.__name__} with id {resource_id}")
        if row.player_id is None:
            raise ForbiddenError(ErrorCode.NOT_A_MEMBER, "The caller is not an active member")
        await extend_session_if_due(self.db, self.session_id, row.expires_at, now)
        context = LeagueContext(
            db=self.db,
            now=now,
            league_id=row.league_id,
            season_id=row.season_id,
            revision=row.revision,
            player_id=row.player_id,
            role=row.role,
            joined_at=row.joined_at,
        )
        return context, row.has_overdue_coupon


async def create_league_access(claims: Claims, db: Database, runtime: AppRuntime) -> LeagueAccess:
    return LeagueAccess(db, runtime.clock, claims.session_id)


Access = Annotated[LeagueAccess, Depends(create_league_access)]
