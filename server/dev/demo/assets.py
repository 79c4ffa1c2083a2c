from dev.demo.organisations import DemoOrganisation
from foyer.assets.models import Asset, AssetAssignment

# Tag, name, condition, account key of the assignee, days until due.
ASSETS: dict[str, list[tuple[str, str, str, str | None, int | None]]] = {
    "club": [
        ("RRC-0087", "Stroke coach", "Screen scratched", "alex", -2),
        ("RRC-0142", "Club radio", "Good", "alex", 2),
        ("RRC-0215", "Life jacket, size M", "Serviced last autumn", "alex", 45),
        ("RRC-0009", "Boathouse key", "Good", "alex", None),
        ("RRC-0143", "Coaching megaphone", "Like new", "priya", 20),
        ("RRC-0301", "Rigging tool kit", "10 mm spanner missing", None, None),
    ],
    "workplace": [
        ("NGS-0418", "Mirrorless camera kit", "Good", "alex", 3),
        ("NGS-0027", "14-inch laptop", "Small dent on the lid", "alex", None),
        ("NGS-0233", "Drawing tablet", "Like new", "alex", 60),
        ("NGS-0351", "Portable projector", "Good", None, None),
    ],
}


def seed_assignments(organisation: DemoOrganisation, assets: list[Asset]) -> None:
    """Give each asset one earlier holder, and record its current one."""
    assignments = []
    for asset, member in zip(assets, organisation.background_members, strict=False):
        assignments.append(
            AssetAssignment(
                asset=asset,
                membership=member,
                assigned_at=organisation.get_local_time(-120, "09:15"),
                returned_at=organisation.get_local_time(-34, "16:40"),
            )
        )
        if asset.assignee and asset.assigned_at:
            assignments.append(
                AssetAssignment(
                    asset=asset, membership=asset.assignee, assigned_at=asset.assigned_at
                )
            )
    AssetAssignment.objects.bulk_create(assignments)


def seed_assets(organisation: DemoOrganisation) -> None:
    assets = []
    for tag, name, condition, account_key, day_offset in ASSETS[organisation.key]:
        asset = Asset(tag=tag, name=name, condition=condition)
        if account_key is not None:
            asset.assignee = organisation.accounts[account_key]
            asset.assigned_at = organisation.get_local_time(-21, "10:00")
        if day_offset is not None:
            asset.due_back = organisation.get_local_time(day_offset, "12:00").date()
        assets.append(asset)
    Asset.objects.bulk_create(assets)
    seed_assignments(organisation, assets)
