TODAY = "2030-01-10"
YESTERDAY = "2030-01-09"


def put_entry(client, challenge, value, day=TODAY, **fields):
    return client.put(f"/challenges/{challenge.id}/entries/{day}", {"value": value, **fields})


def put_daily_totals(client, challenge, values_by_day, **fields):
    daily_totals = [{"day": day, "value": value} for day, value in values_by_day.items()]
    return client.put(f"/challenges/{challenge.id}/sync", {"dailyTotals": daily_totals, **fields})


def list_entries(response):
    return [tuple(entry.values()) for entry in response.json()["participation"]["entries"]]
