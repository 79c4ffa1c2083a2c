import csv
from io import BytesIO, StringIO

from django.contrib.messages import get_messages
from django.test import Client
from openpyxl import load_workbook

from foyer.tenants.scope import activate_tenant


class ConsoleClient(Client):
    """Runs each request outside the test's tenant scope, as a server does."""

    def request(self, **kwargs):
        with activate_tenant(None):
            return super().request(**kwargs)


def create_console_client(user, **options):
    client = ConsoleClient(**options)
    client.force_login(user)
    return client


def list_messages(response):
    return [str(message) for message in get_messages(response.wsgi_request)]


def read_csv_rows(response):
    return list(csv.reader(StringIO(response.getvalue().decode("utf-8-sig"))))


def read_xlsx_sheet(response):
    return load_workbook(BytesIO(response.getvalue())).active
