from dataclasses import replace

from flask import current_app

from porchlight.services import get_services


def override_services(monkeypatch, **services):
    monkeypatch.setitem(current_app.extensions, "services", replace(get_services(), **services))
