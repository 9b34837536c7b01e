from tests.contract.support import OPERATIONS


def test_only_the_websocket_is_missing_from_the_document(app):
    api_view_names = {
        view.__name__
        for view in app.view_functions.values()
        if view.__module__.startswith("porchlight.api.")
    }

    assert api_view_names - OPERATIONS.keys() == {"stream_events"}
