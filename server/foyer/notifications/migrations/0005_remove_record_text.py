from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("notifications", "0004_move_text_to_notification")]

    operations = [
        migrations.RemoveField("notificationrecord", "kind"),
        migrations.RemoveField("notificationrecord", "title"),
        migrations.RemoveField("notificationrecord", "body"),
        migrations.RemoveField("notificationrecord", "target_type"),
        migrations.RemoveField("notificationrecord", "target_id"),
        migrations.RemoveField("notificationrecord", "sent_at"),
        migrations.RemoveField("pendingdelivery", "kind"),
        migrations.RemoveField("pendingdelivery", "created_at"),
        migrations.AlterField(
            "notificationrecord",
            "notification",
            models.ForeignKey("notifications.notification", models.CASCADE, related_name="records"),
        ),
        migrations.AlterField(
            "pendingdelivery",
            "notification",
            models.ForeignKey("notifications.notification", models.CASCADE, related_name="+"),
        ),
        migrations.AlterField(
            "pendingdelivery",
            "route",
            models.CharField(
                choices=[("socket", "Socket"), ("push", "Push")], default="socket", max_length=10
            ),
        ),
        migrations.AddIndex(
            "notificationrecord",
            models.Index(fields=["membership", "-notification"], name="notification_newest"),
        ),
        migrations.AddIndex(
            "notificationrecord",
            models.Index(
                condition=models.Q(("read", False)),
                fields=["membership", "tenant", "notification"],
                name="notification_unread",
            ),
        ),
    ]
