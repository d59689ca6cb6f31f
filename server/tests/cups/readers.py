"""Reads a cup through the API and turns its player ids into names."""


async def get_cup(user, cup):
    return await user.get_json(f"/cups/{cup['id']}")


def list_entrant_names(cup):
    return [entrant["displayName"] for entrant in cup["entrants"]]


def get_name(cup, player_id):
    [name] = [
        entrant["displayName"] for entrant in cup["entrants"] if entrant["playerId"] == player_id
    ]
    return name


def get_points_by_name(cup, tie):
    return {get_name(cup, tie[f"player{side}"]): tie[f"points{side}"] for side in "AB"}


def list_round_matchdays(cup):
    return [entry["coupon"] and entry["coupon"]["matchday"] for entry in cup["rounds"]]
