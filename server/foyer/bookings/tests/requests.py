def post_booking(client, resource, start_time="10:00", end_time="11:00", **overrides):
    body = {
        "resourceId": str(resource.id),
        "startsAt": f"2030-01-14T{start_time}:00Z",
        "endsAt": f"2030-01-14T{end_time}:00Z",
    }
    return client.post("/bookings", body | overrides)


def get_slots_by_time(client, resource):
    slots = client.get(f"/resources/{resource.id}/slots?date=2030-01-14").json()["results"]
    return {slot["startsAt"][11:16]: slot for slot in slots}


def post_day_booking(client, resource, first_day, end_day):
    times = {"startsAt": f"{first_day}T00:00:00Z", "endsAt": f"{end_day}T00:00:00Z"}
    return post_booking(client, resource, **times)
