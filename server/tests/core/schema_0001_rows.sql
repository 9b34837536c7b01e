-- A business as revision 0001 stored it. Priya has an unread reply, and Sam has no messages.
INSERT INTO businesses (
  id, name, slug, timezone, created_at, thank_you_text, is_acknowledgement_enabled,
  is_photo_upload_enabled, slot_minutes, buffer_minutes, is_self_booking_enabled,
  self_booking_title, self_booking_duration_minutes, minimum_notice_hours, booking_window_days
)
VALUES (
  gen_random_uuid(), 'Maple Cleaning Co.', 'maple-cleaning', 'America/New_York', now(), 'Thanks.',
  true, false, 60, 0, false, 'Quote visit', 60, 24, 28
);

INSERT INTO users (id, email, is_email_verified, created_at)
VALUES (gen_random_uuid(), 'dana@example.com', true, now());

INSERT INTO members (
  id, business_id, user_id, name, email, role, status, hours, calendar_status, created_at
)
SELECT gen_random_uuid(), businesses.id, users.id, 'Dana Reyes', users.email, 'owner', 'active',
  '{}', 'disconnected', now()
FROM businesses, users;

INSERT INTO leads (
  id, business_id, assignee_id, name, notes, answers, source, stage, reply_token, email_references,
  created_at, updated_at
)
SELECT gen_random_uuid(), business_id, id, lead_name, '', '[]', 'link', 'new', md5(lead_name), '[]',
  now(), now()
FROM members, unnest(ARRAY['Priya Raman', 'Sam Okafor']) AS lead_name;

INSERT INTO messages (id, lead_id, direction, body, status, read, sent_at, is_automatic)
SELECT gen_random_uuid(), id, 'in', 'Tuesday works.', 'received', false, '2027-01-11T11:58Z', false
FROM leads
WHERE name = 'Priya Raman';

INSERT INTO conversations (
  id, business_id, lead_id, last_message_id, last_message_at, has_unread_reply, unread_email_due_at
)
SELECT gen_random_uuid(), businesses.id, lead_id, messages.id, sent_at, true, '2027-01-11T12:03Z'
FROM businesses, messages;
