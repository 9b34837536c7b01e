"""Server-rendered routes. Each module defines `blueprint`."""
