"""A league in which the catalog's request succeeds on every route."""

import json
from dataclasses import asdict, dataclass
from datetime import timedelta
from string import Template
from urllib.parse import quote, urlencode

from tests.routes.catalog import CUP_FIELDS, REQUESTS
from tredici_dev.drivers import PASSWORD, UserDriver, parse_response
from tredici_dev.league_driver import LeagueDriver, create_league


@dataclass(frozen=True)
class Scenario:
    league: LeagueDriver
    organizer: UserDriver
    player: UserDriver
    opponent: UserDriver
    removed_organizer: UserDriver
    outside_organizer: UserDriver
    open_coupon: dict
    values: dict[str, str]

    async def send_request(self, route, caller, template=None, content=None):
        """Send `template` (default: the catalog's) as `caller`. `content` replaces its body."""
        template_json = json.dumps(asdict(template or REQUESTS[route]))
        request = json.loads(Template(template_json).safe_substitute(self.values))
        method, path = route.split()
        for name, value in request["path"].items():
            path = path.replace(f"{{{name}}}", quote(str(value), safe="", errors="surrogatepass"))
        url = f"{path}?{urlencode(request['query'], errors='surrogatepass')}"
        headers = {"Content-Type": "application/json"}
        if caller:
            headers["Authorization"] = f"Bearer {caller.token}"
        if content is None and request["body"]:
            content = json.dumps(request["body"])
        return await self.league.api.client.request(method, url, headers=headers, content=content)

    async def read_routes(self, routes, caller):
        """Return the response body of each of `routes`, by route."""
        return {route: (await self.send_request(route, caller)).text for route in routes}

    async def invalidate_caches(self):
        """Any write gives the league a new revision, which no cache entry has."""
        parse_response(await self.send_request("PATCH /leagues/{id}", self.organizer))


async def create_scenario(api, extra_player_count=0):
    """`$player_id` is the opponent, who meets the player in the cup's final on the open coupon."""
    api.clock.set_time(api.clock.now())  # Restarts a frozen clock.
    names = ["Olga", "Piero", "Anna", "Rita", "Ettore"]
    organizer, player, opponent, removed, outsider = [await api.create_user(name) for name in names]
    league, second_league = [
        await create_league_with_members(api, organizer, [player, opponent], removed)
        for _ in range(2)
    ]
    others = [await league.add_player(f"Socio {index}") for index in range(extra_player_count)]
    await league.play_matchday({player: "1", opponent: "1", **dict.fromkeys(others, "2")}, "1")
    values = await create_league_resources(league)
    await league.play_matchday({organizer: "2"}, "1")
    values |= await create_second_league_resources(second_league)
    open_coupon, coupon_values = await create_unscored_coupons(league, [player, *others])
    values |= coupon_values | await request_codes(api, player)
    values["player_id"] = await league.get_player_id(opponent)
    values["outsider_invite_code"] = (await create_league(api, outsider)).invite_code
    api.clock.freeze_time(api.clock.now())
    return Scenario(league, organizer, player, opponent, removed, outsider, open_coupon, values)


async def create_league_with_members(api, organizer, players, removed_organizer):
    league = await create_league(api, organizer)
    for user in [*players, removed_organizer]:
        await league.join_league(user)
    await league.update_member(removed_organizer, role="organizer")
    await league.update_member(removed_organizer, active=False)
    return league


async def create_league_resources(league):
    cup = {**CUP_FIELDS, "categoryId": league.category_id, "name": "Coppa"}
    resources = {
        "season_id": (await league.get_json("/seasons"))["current"],
        "team_id": await league.create_resource("/teams", name="Libertas"),
        "unused_category_id": await league.create_resource("/categories", name="Amatori"),
        "running_cup_id": await league.create_resource("/cups", **cup),
        "setup_cup_id": await league.create_resource("/cups", **cup | {"admitAfterMatchday": 20}),
    }
    ids = {name: resource["id"] for name, resource in resources.items()}
    return {**ids, "league_id": league.id, "category_id": league.category_id}


async def create_unscored_coupons(league, submitters):
    """The closed coupon has a category of its own, so the cup's next round is the open coupon."""
    category = await league.create_resource("/categories", name="Serie B")
    closed_coupon = await league.publish_coupon(match_count=1, categoryId=category["id"])
    for user in submitters:
        parse_response(await user.submit_column(closed_coupon, "1"))
    league.pass_deadline(closed_coupon)
    open_coupon = await league.publish_coupon(match_count=1)
    return open_coupon, {
        "closed_coupon_id": closed_coupon["id"],
        "closed_match_id": closed_coupon["matches"][0]["id"],
        "open_coupon_id": open_coupon["id"],
        "open_match_id": open_coupon["matches"][0]["id"],
        "draft_coupon_id": (await league.create_draft())["id"],
        "future_time": (league.api.clock.now() + timedelta(days=2)).isoformat(),
    }


async def create_second_league_resources(league):
    coupon = await league.play_matchday({}, "1")
    return {
        "second_league_id": league.id,
        "second_season_id": (await league.get_json("/seasons"))["current"]["id"],
        "second_category_id": league.category_id,
        "second_team_id": coupon["matches"][0]["homeTeam"]["id"],
        "second_match_id": coupon["matches"][0]["id"],
    }


async def request_codes(api, user):
    email = "iscritta@example.com"
    await api.post("/auth/signup", email=email, password=PASSWORD, displayName="Iscritta")
    await api.post("/auth/forgot-password", email=user.email)
    return {
        "signup_email": email,
        "signup_code": api.get_mailed_code(email),
        "reset_email": user.email,
        "reset_code": api.get_mailed_code(user.email),
    }
