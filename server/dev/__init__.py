"""Development entry points, fakes and demo data. Production code imports nothing from here."""
