"""One valid request for each route. `$name` stands for a value of the scenario."""

from tests.routes.templates import RequestTemplate
from tredici_dev.drivers import PASSWORD

LEAGUE = {"leagueId": "$league_id"}
SEASON = {**LEAGUE, "seasonId": "$season_id"}
NAME = {"name": "Virtus"}
COUPON_FIELDS = {
    "categoryId": "$category_id",
    "matchday": 30,
    "deadline": "$future_time",
    "matches": [
        {"homeTeamId": "$team_id", "awayTeamName": "Milan", "externalId": 1},
        {"homeTeamName": "Inter", "awayTeamId": "$team_id"},
    ],
}
CUP_FIELDS = {
    "categoryId": "$category_id",
    "admitAfterMatchday": 1,
    "admitTopN": 2,
    "groupCount": 1,
    "groupSize": 2,
    "qualifiersPerGroup": 2,
}
RESULT = {"matchId": "$closed_match_id", "result": "void", "postponed": True}

NO_INPUT = RequestTemplate()
IN_LEAGUE = RequestTemplate(query=LEAGUE)
IN_SEASON = RequestTemplate(query=SEASON)


def build_id_request(resource_id, **body):
    return RequestTemplate(path={"id": resource_id}, body=body or None)


def build_body_request(**body):
    return RequestTemplate(body=body)


PUBLIC_REQUESTS = {
    "GET /health": NO_INPUT,
    "POST /auth/signup": build_body_request(
        email="nuovo@example.com", password=PASSWORD, displayName="Nuovo"
    ),
    "POST /auth/confirm": build_body_request(email="$signup_email", code="$signup_code"),
    "POST /auth/login": build_body_request(email="$reset_email", password=PASSWORD),
    "POST /auth/forgot-password": build_body_request(email="nuovo@example.com"),
    "POST /auth/reset-password": build_body_request(
        email="$reset_email", code="$reset_code", password=PASSWORD
    ),
}

USER_REQUESTS = {
    "POST /auth/logout": NO_INPUT,
    "GET /me": NO_INPUT,
    "PATCH /me": build_body_request(
        displayName="Nuovo", theme="dark", mailOnPublish=False, mailBeforeDeadline=False
    ),
    "PUT /me/password": build_body_request(currentPassword=PASSWORD, newPassword=PASSWORD),
    "DELETE /me": NO_INPUT,
    "GET /leagues": NO_INPUT,
    "POST /leagues": build_body_request(**NAME),
    "POST /leagues/join/preview": build_body_request(code="$outsider_invite_code"),
    "POST /leagues/join": build_body_request(code="$outsider_invite_code"),
}

MEMBER_REQUESTS = {
    "POST /leagues/{id}/leave": build_id_request("$league_id"),
    "GET /teams": IN_LEAGUE,
    "GET /categories": IN_LEAGUE,
    "GET /dashboards/player": IN_LEAGUE,
    "GET /coupons/{id}": build_id_request("$open_coupon_id"),
    "PUT /coupons/{id}/column": build_id_request(
        "$open_coupon_id",
        picks=[{"matchId": "$open_match_id", "sign": "X"}],
        editedAt="$future_time",
    ),
    "GET /coupons/{id}/columns": build_id_request("$closed_coupon_id"),
    "GET /standings": RequestTemplate(query={**SEASON, "categoryId": "$category_id"}),
    "GET /archive": IN_SEASON,
    "GET /archive/{id}": build_id_request("$closed_coupon_id"),
    "GET /players/{playerId}": RequestTemplate(
        path={"playerId": "$player_id"}, query={"seasonId": "$season_id"}
    ),
    "GET /history": RequestTemplate(query={**LEAGUE, "cursor": 2**40}),
    "GET /seasons": IN_LEAGUE,
    "GET /cups": IN_SEASON,
    "GET /cups/{id}": build_id_request("$running_cup_id"),
    "GET /cups/{id}/ties/{tieNo}": RequestTemplate(path={"id": "$running_cup_id", "tieNo": 1}),
}

ORGANIZER_REQUESTS = {
    "PATCH /leagues/{id}": build_id_request("$league_id", **NAME),
    "POST /leagues/{id}/invite-code": build_id_request("$league_id"),
    "GET /members": IN_LEAGUE,
    "PATCH /members/{playerId}": RequestTemplate(
        path={"playerId": "$player_id"}, body={"role": "organizer", "active": True}
    ),
    "POST /teams": build_body_request(**LEAGUE, **NAME),
    "PATCH /teams/{id}": build_id_request(
        "$team_id", **NAME, primaryColor="#000000", secondaryColor="#FFFFFF"
    ),
    "DELETE /teams/{id}": build_id_request("$team_id"),
    "POST /categories": build_body_request(**LEAGUE, **NAME),
    "PATCH /categories/{id}": build_id_request("$category_id", **NAME),
    "DELETE /categories/{id}": build_id_request("$unused_category_id"),
    "GET /dashboards/organizer": IN_LEAGUE,
    "GET /dashboards/editor": IN_LEAGUE,
    "GET /dashboards/coupons/{id}": build_id_request("$open_coupon_id"),
    "GET /coupons": IN_LEAGUE,
    "POST /coupons": build_body_request(**LEAGUE, **COUPON_FIELDS),
    "PATCH /coupons/{id}": build_id_request("$draft_coupon_id", **COUPON_FIELDS),
    "DELETE /coupons/{id}": build_id_request("$draft_coupon_id"),
    "POST /coupons/{id}/publish": build_id_request("$draft_coupon_id"),
    "POST /coupons/{id}/withdraw": build_id_request("$open_coupon_id"),
    "PATCH /coupons/{id}/results": build_id_request("$closed_coupon_id", **RESULT),
    "POST /coupons/{id}/results": build_id_request("$closed_coupon_id", results=[RESULT]),
    "GET /fixtures": RequestTemplate(query={**LEAGUE, "matchday": 1}),
    "POST /fixtures/parse": build_body_request(**LEAGUE, text="Inter - Milan"),
    "GET /export/{kind}": RequestTemplate(path={"kind": "scores"}, query=SEASON),
    "POST /seasons": build_body_request(leagueId="$second_league_id", **NAME),
    "GET /cups/options": IN_LEAGUE,
    "POST /cups/preview": build_body_request(**LEAGUE, **CUP_FIELDS),
    "POST /cups": build_body_request(**LEAGUE, **NAME, **CUP_FIELDS),
    "GET /cups/{id}/options": build_id_request("$setup_cup_id"),
    "PUT /cups/{id}": build_id_request("$setup_cup_id", **NAME, **CUP_FIELDS),
    "DELETE /cups/{id}": build_id_request("$running_cup_id"),
}

# The scenario's league has several members, so these fail for its organizer too.
LAST_MEMBER_REQUESTS = {"DELETE /leagues/{id}": build_id_request("$league_id")}

LEAGUE_REQUESTS = MEMBER_REQUESTS | ORGANIZER_REQUESTS | LAST_MEMBER_REQUESTS
AUTHENTICATED_REQUESTS = USER_REQUESTS | LEAGUE_REQUESTS
REQUESTS = PUBLIC_REQUESTS | AUTHENTICATED_REQUESTS
READ_ROUTES = [route for route in REQUESTS if route.startswith("GET ")]
