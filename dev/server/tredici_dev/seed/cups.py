"""The sample cups. Each is created before its season's matchdays, whose results then play it."""

from tredici_dev.drivers import Json
from tredici_dev.league_driver import LeagueDriver


async def create_cup(
    league: LeagueDriver,
    name: str,
    *,
    group_count: int,
    group_size: int,
    after_matchday: int,
    qualifiers_per_group: int = 2,
) -> Json:
    return await league.create_resource(
        "/cups",
        name=name,
        categoryId=league.category_id,
        admitAfterMatchday=after_matchday,
        admitTopN=group_count * group_size,
        groupCount=group_count,
        groupSize=group_size,
        qualifiersPerGroup=qualifiers_per_group,
    )


async def create_past_season_cup(league: LeagueDriver) -> None:
    """Its final is on matchday 3, which gives the hall of fame a cup winner."""
    await create_cup(
        league, "Supercoppa", group_count=2, group_size=2, qualifiers_per_group=1, after_matchday=1
    )


async def create_current_season_cups(league: LeagueDriver) -> None:
    """The first ends on matchday 10. The second admits all 24 players; its groups end on 19."""
    await create_cup(league, "Coppa d’autunno", group_count=4, group_size=4, after_matchday=4)
    await create_cup(
        league,
        "Coppa d’inverno",
        group_count=4,
        group_size=6,
        qualifiers_per_group=3,
        after_matchday=14,
    )
