import pytest

from porchlight.integrations.inbound_email.mime import parse_mime
from porchlight.integrations.inbound_email.replies import parse_reply

ADDRESS = "reply+0123456789abcdef2027456789abcdef@mail.example.com"
SENDER = f"Maple Cleaning Co. <{ADDRESS}>"
ORIGINAL = "Hi Priya,\n\nWould Wednesday suit?\n\n--\nMaple Cleaning Co."
QUOTE = "> Hi Priya,\n>\n> Would Wednesday suit?\n>\n> --\n> Maple Cleaning Co."
ATTRIBUTION = f"On Mon, Jan 11, 2027 at 7:00 AM {SENDER} wrote:"
OUTLOOK_HISTORY = (
    f"From: {SENDER}\nSent: Monday, January 11, 2027 7:00 AM\nTo: Priya Raman\n"
    f"Subject: Your request\n\n{ORIGINAL}"
)
HISTORIES = {
    "gmail": f"{ATTRIBUTION}\n\n{QUOTE}",
    "gmail_wrapped_before_address": ATTRIBUTION.replace("<", "<\n") + f"\n\n{QUOTE}",
    "gmail_wrapped_before_bracket": ATTRIBUTION.replace(">", "\n>") + f"\n\n{QUOTE}",
    "gmail_wrapped_before_verb": ATTRIBUTION.replace(" wrote", "\nwrote") + f"\n\n{QUOTE}",
    "gmail_german": f"{SENDER} schrieb am Mo., 11.\nJan. 2027, 07:00:\n\n{QUOTE}",
    "gmail_french": f"Le lun. 11 janv. 2027 à 07:00, {SENDER} a\nécrit\u00a0:\n\n{QUOTE}",
    "gmail_spanish": f"El lun, 11 ene 2027 a las 7:00, Maple (<{ADDRESS}>) escribió:\n\n{QUOTE}",
    "gmail_portuguese": f"Em seg., 11 de jan. de 2027 às 07:00, {SENDER}\nescreveu:\n\n{QUOTE}",
    "gmail_japanese": f"2027年1月11日(月) 7:00 {SENDER}:\n\n{QUOTE}",
    "gmail_unlisted_language": f"Missatge de {SENDER} del dia 11 de gen. 2027:\n\n{QUOTE}",
    "apple_mail": f"> On Jan 11, 2027, at 7:00 AM, {SENDER} wrote:\n>\n{QUOTE}",
    "thunderbird_german": f"Am 11.01.27 um 07:00 schrieb Maple Cleaning Co.:\n{QUOTE}",
    "thunderbird_italian": f"Il 11/01/27 07:00, Maple Cleaning Co. ha scritto:\n{QUOTE}",
    "yahoo": f"    On Monday, January 11, 2027, 07:00:00 AM EST, {SENDER} wrote:  {ORIGINAL}",
    "yahoo_german": f"Am Montag, 11. Januar 2027, 07:00 hat {SENDER} geschrieben:  {ORIGINAL}",
    "outlook": OUTLOOK_HISTORY,
    "outlook_wrapped_before_address": OUTLOOK_HISTORY.replace(" <", "\n<"),
    "outlook_unlisted_language": f"Dari: {SENDER}\nDikirim: 11 Januari 2027\n\n{ORIGINAL}",
    "outlook_web": f"{'_' * 32}\n{OUTLOOK_HISTORY}",
    "outlook_german": (
        f"Von: Maple\nGesendet: Montag, 11. Januar 2027 07:00\nAn: Priya\nBetreff: Hi\n\n{ORIGINAL}"
    ),
    "outlook_french": (
        f"De\u00a0: {SENDER}\nEnvoyé\u00a0: lundi 11 janvier 2027\nÀ\u00a0: Priya\n\n{ORIGINAL}"
    ),
    "android": f"-------- Original message --------\n{ORIGINAL}",
    "gmx": f"-------- Original-Nachricht --------\n{OUTLOOK_HISTORY}",
    "yandex": f"11.01.2027, 07.00, Dana <dana@example.com>:\n{ORIGINAL}",
    "zoho": f"On Mon, 11 Jan 2027 07:00:00 -0500 {SENDER} wrote\n{ORIGINAL}",
    "sony": f"---- Maple Cleaning Co. wrote ----\n\n{QUOTE}",
    "samsung": f"-------- Original message --------From: {SENDER} Date: 1/11/27 {ORIGINAL}",
}
CUSTOMER_TEXTS = [
    "Moving\nFrom: 12 High Street\nTo: 4 Mill Lane\nTwo sofas",
    "From: 12 High Street\nTo: 4 Mill Lane\nDate: 20/01/2027 10:00",
    "From: 12 High Street\nDate: 20 January 2027\nSubject: piano move",
    "I need:\n> oven cleaned\n> windows washed",
    "Priya Raman <priya@example.com>",
    "Gate code: 1234",
    "Email: priya@example.com",
    "Date: 20 January 2027",
    "On 4 January 2027 my landlord wrote:\nNo drilling before nine.",
    "Free on 20/01/2027 at 10:00, and so is Arun <arun@example.com>",
    "See you on 20/01/2027 at 10:00",
    "The kitchen is\n\n> 200 sq ft",
    "Rooms\n________________________________\nKitchen and hall",
    "Thanks\n--\nPriya\n555 010 0142",
]
PASTED_EMAILS = [
    "On 4 January 2027 at 9:30 my landlord wrote:\nNo drilling before nine.",
    "From: Agent <agent@example.com>\nSent: 4 January 2027 09:30\n\nKeys are under the mat.",
]
PATHOLOGICAL_EMAILS = {
    "blank_lines": b"\n" * 20_000_000,
    "one_line": b"\n" + b"On a " * 4_000_000,
    "spaces": b"Content-Type: text/plain; format=flowed\n\nx" + b" " * 20_000_000 + b"x",
    "attributions": b"\n" + (b"1:11 a@a>" * 30 + b"\n") * 50_000,
    "header_lines": b"\n" + b"From: a\n" * 400_000,
    "alternating_quotes": b"\n" + b">\na\n" * 200_000,
    "parameters": b'Content-Type: text/plain; a="' + b";" * 1_000_000,
    "parts": b"Content-Type: multipart/mixed; boundary=a\n\n" + b"--a\n\nx\n" * 100_000,
    "nested_emails": b"Content-Type: message/rfc822\n\n" * 10_000,
    "nested_tables": b"Content-Type: text/html\n\n" + b"<table><tr><td>x" * 1_000_000,
    "table_cells": b"Content-Type: text/html\n\n<table><tr>" + b"<td>x<br>" * 1_000_000,
    "margin": b'Content-Type: text/html\n\nx<p style="margin-top:9999999999em">x',
}


def extract_new_text(body, content_type="text/plain"):
    return parse_reply(parse_mime(f"Content-Type: {content_type}\n\n{body}".encode())).new_text


@pytest.mark.parametrize("history", HISTORIES.values(), ids=HISTORIES)
def test_history_is_hidden(history):
    assert extract_new_text(f"Wednesday works.\n\n{history}") == "Wednesday works."


@pytest.mark.parametrize("text", CUSTOMER_TEXTS)
def test_text_that_resembles_history_is_kept(text):
    assert extract_new_text(f"Hi\n{text}") == f"Hi\n{text}"


@pytest.mark.parametrize("text", CUSTOMER_TEXTS)
def test_text_directly_above_outlook_history_is_kept(text):
    assert extract_new_text(f"Hi\n{text}\n{OUTLOOK_HISTORY}") == f"Hi\n{text}"


@pytest.mark.parametrize("client_name", ["gmail", "thunderbird_german"])
@pytest.mark.parametrize("line", ["See you on 20/01/2027 at 10:00", "Priya <priya@example.com>"])
def test_line_directly_above_attribution_is_kept(client_name, line):
    assert extract_new_text(f"Hi\n{line}\n{HISTORIES[client_name]}") == f"Hi\n{line}"


@pytest.mark.parametrize("client_name", ["gmail", "apple_mail"])
def test_bullet_list_above_prefixed_history_is_kept(client_name):
    text = "I need:\n> oven cleaned\n> windows washed"

    assert extract_new_text(f"{text}\n\n{HISTORIES[client_name]}") == text


@pytest.mark.parametrize("client_name", ["gmail", "outlook", "yahoo"])
@pytest.mark.parametrize("pasted_email", PASTED_EMAILS)
def test_email_pasted_above_history_is_kept(client_name, pasted_email):
    text = f"Hi\n\n{pasted_email}\n\nIs that okay?"

    assert extract_new_text(f"{text}\n\n{HISTORIES[client_name]}") == text


def test_text_on_same_line_as_history_title_is_kept():
    assert extract_new_text(f"Yes please.{HISTORIES['samsung']}") == "Yes please."


def test_text_on_same_line_as_attribution_is_kept():
    assert extract_new_text(f"Hi\nYes please. {ATTRIBUTION}\n{QUOTE}") == "Hi\nYes please."


def test_text_below_quote_is_kept():
    assert extract_new_text(f"Hi\n\n{ATTRIBUTION}\n{QUOTE}\n\nYes.") == "Hi\n\nYes."


def test_text_between_attribution_and_quote_is_kept():
    answer = "Kitchen\nHall\nStairs\nLanding\nLoft"

    assert answer in extract_new_text(f"Hi\n\n{ATTRIBUTION}\n{answer}\n{QUOTE}")


def test_text_only_below_unprefixed_history_is_kept():
    assert extract_new_text(f"{OUTLOOK_HISTORY}\n\nYes.").endswith("Yes.")


def test_inline_answers_are_kept_with_their_questions():
    text = "> Rooms?\nThree\n> Pets?\nA dog"

    assert extract_new_text(text) == text


def test_inline_answers_below_attribution_are_kept_with_their_questions():
    text = f"{ATTRIBUTION}\n> Rooms?\nThree\n> Pets?\nA dog"

    assert extract_new_text(text) == "> Rooms?\n\nThree\n\n> Pets?\n\nA dog"


def test_forwarded_email_is_kept():
    text = f"Can you match this?\n\n---------- Forwarded message ---------\n{OUTLOOK_HISTORY}"

    assert extract_new_text(text) == text


def test_flowed_lines_are_joined():
    text = extract_new_text("Wednesday \nworks.\nPriya", "text/plain; format=flowed")

    assert text == "Wednesday works.\nPriya"


@pytest.mark.parametrize(
    "html",
    [
        "<style>p{margin:0}</style><p>Tuesday works</p>",
        'Tuesday works<blockquote type="cite"><p>Hi</p><p>When?</p></blockquote>',
        '<div>On 1/11/27 7:00, Maple wrote:</div><blockquote class="gmail_quote">When?'
        '<blockquote class="gmail_quote">Hello</blockquote></blockquote>Tuesday works',
        '<blockquote style="border:none">Tuesday works</blockquote>',
    ],
    ids=["style", "text_above_quote", "text_below_nested_quote", "indented_text"],
)
def test_html_only_reply_shows_new_text(html):
    assert extract_new_text(html, "text/html") == "Tuesday works"


def test_html_only_reply_keeps_link_target():
    html = 'Photos are <a href="https://example.com/album?a=1&amp;b=2">here</a>.'

    text = extract_new_text(html, "text/html")

    assert text == "Photos are here <https://example.com/album?a=1&b=2>."


@pytest.mark.parametrize("href", ["https://example.com/", "mailto:priya@example.com"])
def test_html_only_reply_omits_redundant_link_target(href):
    assert extract_new_text(f'<a href="{href}">example.com</a>', "text/html") == "example.com"


@pytest.mark.parametrize("email", PATHOLOGICAL_EMAILS.values(), ids=PATHOLOGICAL_EMAILS)
def test_pathological_email_yields_bounded_text(email):
    reply = parse_reply(parse_mime(email))

    assert len(reply.full_text) <= 100_000
