"""Builds the client of each enabled source."""

import httpx
from oauthlib import oauth1
from pydantic import SecretStr

from studbook.errors import OperatorError
from studbook.sources.bricklink import BrickLinkMarket
from studbook.sources.brickowl import BrickOwlMarket
from studbook.sources.brickset import BricksetSource
from studbook.sources.ebay import EbayMarket
from studbook.sources.ecb import EcbSource
from studbook.sources.market import Market
from studbook.sources.protocols import Sources
from studbook.sources.rebrickable import RebrickableSource
from studbook.sources.settings import SourceSettings


def create_sources(settings: SourceSettings, http_client: httpx.Client) -> Sources:
    """Raises OperatorError if an enabled source lacks a credential."""
    set_details = None
    if settings.brickset_enabled:
        api_key = _require_secret(settings.brickset_api_key, "BRICKSET_API_KEY")
        set_details = BricksetSource(http_client, api_key, settings.brickset_daily_call_limit)
    return Sources(
        catalog=RebrickableSource(http_client) if settings.rebrickable_enabled else None,
        set_details=set_details,
        rates=EcbSource(http_client) if settings.ecb_enabled else None,
        markets=_create_markets(settings, http_client),
    )


def _create_markets(settings: SourceSettings, http_client: httpx.Client) -> tuple[Market, ...]:
    markets: list[Market] = []
    if settings.bricklink_enabled:
        signer = _create_bricklink_signer(settings)
        markets.append(BrickLinkMarket(http_client, signer, settings.bricklink_daily_call_limit))
    if settings.brickowl_enabled:
        api_key = _require_secret(settings.brickowl_api_key, "BRICKOWL_API_KEY")
        markets.append(BrickOwlMarket(http_client, api_key, settings.brickowl_daily_call_limit))
    if settings.ebay_enabled:
        client_id = _require_secret(settings.ebay_client_id, "EBAY_CLIENT_ID")
        secret = _require_secret(settings.ebay_client_secret, "EBAY_CLIENT_SECRET")
        markets.append(EbayMarket(http_client, client_id, secret, settings.ebay_daily_call_limit))
    return tuple(markets)


def _create_bricklink_signer(settings: SourceSettings) -> oauth1.Client:
    return oauth1.Client(
        _require_secret(settings.bricklink_consumer_key, "BRICKLINK_CONSUMER_KEY"),
        _require_secret(settings.bricklink_consumer_secret, "BRICKLINK_CONSUMER_SECRET"),
        _require_secret(settings.bricklink_token, "BRICKLINK_TOKEN"),
        _require_secret(settings.bricklink_token_secret, "BRICKLINK_TOKEN_SECRET"),
    )


def _require_secret(secret: SecretStr | None, variable: str) -> str:
    if secret is None:
        raise OperatorError(f"{variable} is not set, but its source is enabled.")
    return secret.get_secret_value()
