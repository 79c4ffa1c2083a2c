import os
import subprocess
import sys

from deployment_tests.support import Member
from dev.demo.seed import seed_demo
from foyer.tenants.models import Membership
from foyer.tenants.scope import activate_tenant
from stack.processes import SERVER_DIRECTORY
from stack.production_stack import PROXY_HEADERS

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]


def test_generated_requests_get_no_5xx_and_no_response_outside_schema(stack, tmp_path):
    demo = seed_demo(["club"], email_tag="fuzz")
    with activate_tenant(demo.tenant_ids["club"]):
        member = Member(stack, Membership.objects.get(user__email=demo.emails["alex"]))
    headers = {**PROXY_HEADERS, **member.headers}

    result = subprocess.run(
        [
            *[sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"],
            f"--url={stack.http_url}",
            f"--checks={','.join(CHECKS)}",
            "--phases=coverage,fuzzing",
            "--suppress-health-check=all",
            f"--seed={os.environ.get('FUZZ_SEED', '1')}",
            f"--max-examples={os.environ.get('FUZZ_EXAMPLE_COUNT', '15')}",
            *[f"--header={name}: {value}" for name, value in headers.items()],
        ],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    print(result.stdout, result.stderr)
    assert result.returncode == 0
