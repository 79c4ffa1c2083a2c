import factory
from factory.django import DjangoModelFactory

from foyer.members.models import Invitation, MemberImport
from foyer.tenants.encryption import encrypt_bytes, get_tenant_cipher
from foyer.tenants.tests.factories import MembershipFactory


class InvitationFactory(DjangoModelFactory):
    class Meta:
        model = Invitation

    membership = factory.SubFactory(MembershipFactory, status="invited")


class MemberImportFactory(DjangoModelFactory):
    class Meta:
        model = MemberImport

    encrypted_content = factory.LazyFunction(
        lambda: encrypt_bytes(get_tenant_cipher(), b"Email\nhana@example.org")
    )
