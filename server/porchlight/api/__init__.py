"""JSON routes and the WebSocket. Each module defines `blueprint`; shared code is in `common`."""
