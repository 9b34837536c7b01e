from uuid import uuid4

from tests.support.factories import PASSWORD, build_weekday_hours

FREE_SLOT_START = "2027-01-13T15:00:00Z"
FREE_SLOT_END = "2027-01-13T16:00:00Z"


def build_request_bodies(row_ids):
    """Return a valid body by route, so that validation never hides a missing access check."""
    return {
        "PUT /me/email": {"email": "new@example.com", "currentPassword": PASSWORD},
        "PUT /me/password": {"password": "a new password", "currentPassword": PASSWORD},
        "POST /me/delete": {"confirmation": "DELETE"},
        "POST /business": {
            "name": "Birch Gardens",
            "ownerName": "Sam Lee",
            "timezone": "America/New_York",
            "slotMinutes": 60,
            "hours": build_weekday_hours(),
        },
        "PATCH /business": {"name": "Birch Gardens"},
        "PUT /form": {"fields": [], "thankYouText": "Thank you."},
        "POST /leads": {"name": "Sam Lee", "email": "sam@example.com"},
        "PATCH /leads/{lead}": {"stage": "contacted"},
        "POST /leads/{lead}/archive": {"reason": "done"},
        "POST /leads/{lead}/messages": {"id": uuid4(), "body": "Hello"},
        "POST /message-templates": {"title": "Greeting", "body": "Hello"},
        "PUT /message-templates/{template}": {"title": "Greeting", "body": "Hello"},
        "PUT /leads/{lead}/reminder": {"dueAt": FREE_SLOT_START},
        "POST /devices/{owner_device}/receipts": {"notificationIds": [uuid4()]},
        "POST /bookings": {
            "id": uuid4(),
            "leadId": row_ids["lead"],
            "memberId": row_ids["staff"],
            "start": FREE_SLOT_START,
        },
        "PATCH /bookings/{booking}": {"notes": "Bring a ladder"},
        "POST /bookings/{booking}/reschedule": {"start": FREE_SLOT_START},
        "POST /leads/{lead}/scheduling-links": {
            "memberId": row_ids["staff"],
            "durationMinutes": 60,
        },
        "POST /members/{staff}/time-off": {"start": FREE_SLOT_START, "end": FREE_SLOT_END},
        "POST /calendar/connection": {"code": "code", "state": "state"},
        "PATCH /calendar/connection": {"shouldBlockBusyTimes": True},
        "PATCH /members/{staff}": {"name": "Sam Lee"},
        "POST /members/invitations": {"email": "sam@example.com"},
        "POST /invitations/{invitation}/accept": {"name": "Sam Lee"},
        "POST /subscription/purchases": {"store": "apple", "purchaseToken": "token"},
    }
