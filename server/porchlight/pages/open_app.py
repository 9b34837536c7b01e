"""The page behind each emailed link. It uses no token, because mail scanners request it too."""

import re

from flask import Blueprint, abort, render_template, request

from porchlight.urls import build_app_url

# Excludes dots, colons and empty segments, so that a path cannot leave APP_URL.
SCREEN_PATH_PATTERN = re.compile("[a-z0-9-]+(/[a-z0-9-]+)*")

blueprint = Blueprint("open_app", __name__)


@blueprint.get("/open/<path:screen_path>")
def show_open_app_page(screen_path: str) -> str:
    if not SCREEN_PATH_PATTERN.fullmatch(screen_path):
        abort(404)
    app_url = build_app_url(screen_path, **request.args.to_dict())
    return render_template("pages/open_app.html", app_url=app_url)
