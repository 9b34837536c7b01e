import os
import subprocess
import sys

from dev.settings import DEFAULT_ENVIRONMENT


def test_web_entry_point_imports_no_library_of_tasks_or_migrations(pytestconfig):
    output = subprocess.check_output(
        [sys.executable, "-c", "import sys, porchlight.wsgi; print(*sys.modules)"],
        cwd=pytestconfig.rootpath,
        env=os.environ | DEFAULT_ENVIRONMENT,
        text=True,
    )

    assert set(output.split()) & {"alembic", "css_inline", "httplib2", "icalendar"} == set()
