"""The development APP_URL. It opens Expo Go on a phone, and the browser preview elsewhere."""

import os
import re
from urllib.parse import urlsplit

from flask import Blueprint, redirect, request
from werkzeug import Response

APP_PORT = os.environ.get("APP_PORT", "8081")
PHONE_USER_AGENT = re.compile("iPhone|iPad|Android")
URL_PREFIX = "/dev/app"

blueprint = Blueprint("app_links", __name__, url_prefix=URL_PREFIX)


@blueprint.get("/", defaults={"screen_path": ""})
@blueprint.get("/<path:screen_path>")
def redirect_to_app(screen_path: str) -> Response:
    path_and_query = request.full_path.removeprefix(URL_PREFIX).removesuffix("?")
    if PHONE_USER_AGENT.search(request.user_agent.string):
        return redirect(
            f"exp://{urlsplit(request.host_url).hostname}:{APP_PORT}/--{path_and_query}"
        )
    return redirect(f"http://localhost:{APP_PORT}{path_and_query}")
