from datetime import timedelta

HOUR = timedelta(hours=1)
SECOND = timedelta(seconds=1)


def report_reminders(client, remind_at_by_target_id, id_field="targetId"):
    reminders = [
        {id_field: target_id, "remindAt": remind_at.isoformat(timespec="milliseconds")}
        for target_id, remind_at in remind_at_by_target_id.items()
    ]
    assert client.put("/me/scheduled-reminders", {"reminders": reminders}).status_code == 204


def list_plan_values(client, field):
    return [plan[field] for plan in client.get("/me/reminders?allPlans=true").json()["results"]]


def put_offset(client, target_type, target_id, offset_min):
    body = {"targetType": target_type, "reminderOffsetMin": offset_min}
    return client.put(f"/reminders/{target_id}", body)
