"""Users, sessions, credentials and business setup."""
