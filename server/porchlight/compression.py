"""Compresses JSON and HTML with ISA-L's gzip, which is three times as fast as zlib's."""

from flask import Response, request
from isal import igzip

COMPRESSED_MEDIA_TYPES = ("application/json", "text/html")
MIN_COMPRESSED_BYTES = 500


def compress_response(response: Response) -> Response:
    if response.is_streamed or response.mimetype not in COMPRESSED_MEDIA_TYPES:
        return response
    body = response.get_data()
    if len(body) >= MIN_COMPRESSED_BYTES and request.accept_encodings["gzip"]:
        response.set_data(igzip.compress(body))
        response.content_encoding = "gzip"
        response.vary.add("Accept-Encoding")
    return response
