"""Flask extensions other than the database, which `create_app` initializes."""

from ipaddress import IPv6Address, IPv6Network

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_sock import Sock

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_rate_limit_key() -> str:
    """Return the client's IPv4 address, or the IPv6 network whose addresses it can all use."""
    address = get_remote_address()
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    network = IPv6Network((ipv6_address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)


sock = Sock()
limiter = Limiter(
    get_rate_limit_key,
    strategy="moving-window",
    in_memory_fallback_enabled=True,
    swallow_errors=True,
)
