import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from urllib.parse import unquote

from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 20
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class DeliveryError(Exception):
    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


def send_message(smtp_url: AnyUrl, message: EmailMessage) -> None:
    """Submit `message`, with its From address as the envelope sender, or raise `DeliveryError`."""
    try:
        _submit_message(smtp_url, message)
    except smtplib.SMTPRecipientsRefused as error:
        code, _ = next(iter(error.recipients.values()))
        raise DeliveryError(f"RCPT reply {code}", is_permanent=code >= 500) from error
    except smtplib.SMTPDataError as error:
        code = error.smtp_code
        raise DeliveryError(f"DATA reply {code}", is_permanent=code >= 500) from error
    except smtplib.SMTPResponseException as error:
        # A refusal before RCPT concerns this server, not the email. Retrying keeps queued mail
        # until the operator corrects SMTP_URL.
        reason = f"{type(error).__name__} with reply {error.smtp_code}"
        raise DeliveryError(reason, is_permanent=False) from error
    except OSError as error:
        raise DeliveryError(str(error), is_permanent=False) from error


def _submit_message(smtp_url: AnyUrl, message: EmailMessage) -> None:
    with closing(_open_connection(smtp_url)) as connection:
        if smtp_url.username:
            connection.login(unquote(smtp_url.username), unquote(smtp_url.password or ""))
        connection.send_message(message)
        # The server has accepted `message`, so a retry after a failed QUIT would duplicate it.
        with suppress(OSError):
            connection.quit()


def _open_connection(smtp_url: AnyUrl) -> smtplib.SMTP:
    host = str(smtp_url.host).strip("[]")
    if smtp_url.scheme == "smtps":
        context = ssl.create_default_context()
        port = smtp_url.port or 465
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)

    connection = smtplib.SMTP(host, smtp_url.port or 587, timeout=SMTP_TIMEOUT_SECONDS)
    if host not in LOOPBACK_HOSTS:
        connection.starttls(context=ssl.create_default_context())
    return connection
