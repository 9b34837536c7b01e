from tests.support.smtp_sink import get_text_body

CUSTOMER_ADDRESS = "priya@example.com"


def list_headings(smtp_sink):
    emails = smtp_sink.collect_emails(CUSTOMER_ADDRESS)
    return [get_text_body(email).splitlines()[0] for email in emails]
