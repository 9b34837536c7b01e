"""Google's OAuth and Calendar APIs, behind `interface.CalendarClient`."""
