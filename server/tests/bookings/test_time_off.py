from tests.support.bookings import TUESDAY, build_instant, get_slots, list_local_times, post_booking


def post_time_off(client, member, start_time="09:00", end_time="15:00", day=TUESDAY):
    body = {
        "start": build_instant(start_time, day).isoformat(),
        "end": build_instant(end_time, day).isoformat(),
    }
    return client.post(f"/members/{member.id}/time-off", json=body)


def test_time_off_hides_slots(owner_client, owner):
    post_time_off(owner_client, owner, "09:00", "15:00")

    assert list_local_times(get_slots(owner_client, owner)) == ["15:00", "16:00"]


def test_removing_time_off_restores_slots(owner_client, owner):
    time_off_id = post_time_off(owner_client, owner).json["id"]

    owner_client.delete(f"/members/{owner.id}/time-off/{time_off_id}")

    assert list_local_times(get_slots(owner_client, owner))[0] == "09:00"


def test_booking_in_time_off_is_refused(owner_client, owner, lead):
    post_time_off(owner_client, owner)

    response = post_booking(owner_client, lead, "10:00")

    assert (response.status_code, response.json["message"]) == (422, "That time falls in time off.")


def test_allow_outside_hours_ignores_time_off(owner_client, owner, lead):
    post_time_off(owner_client, owner)

    assert post_booking(owner_client, lead, "10:00", allowOutsideHours=True).status_code == 201


def test_time_off_counts_the_bookings_that_it_overlaps(owner_client, owner, booking):
    post_time_off(owner_client, owner, "09:00", "10:00")
    post_time_off(owner_client, owner, "10:30", "12:00")

    items = owner_client.get(f"/members/{owner.id}/time-off").json["items"]

    assert [item["bookingCount"] for item in items] == [0, 1]


def test_list_omits_time_off_that_has_ended(owner_client, owner):
    post_time_off(owner_client, owner, "09:00", day="2027-01-08")
    post_time_off(owner_client, owner, "13:00")

    assert list_local_times(owner_client.get(f"/members/{owner.id}/time-off")) == ["13:00"]


def test_end_must_follow_start(owner_client, owner):
    response = post_time_off(owner_client, owner, "12:00", "12:00")

    assert response.json["fields"] == {"end": "The end must be after the start."}


def test_owner_adds_time_off_for_staff(owner_client, staff):
    assert post_time_off(owner_client, staff).status_code == 201


def test_staff_cannot_remove_time_off_of_another_member(owner_client, owner, staff_client, staff):
    time_off_id = post_time_off(owner_client, owner).json["id"]

    assert staff_client.delete(f"/members/{staff.id}/time-off/{time_off_id}").status_code == 404


def test_removed_member_gets_no_time_off(owner_client, staff):
    owner_client.delete(f"/members/{staff.id}")

    assert post_time_off(owner_client, staff).status_code == 404
