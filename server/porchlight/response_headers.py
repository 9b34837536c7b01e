from flask import Response

DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def add_default_headers(response: Response) -> Response:
    """Apply the policy of a token page to each header that the view did not set."""
    for name, value in DEFAULT_HEADERS.items():
        response.headers.setdefault(name, value)
    return response
