import pytest

from tests.support.console import Browser, sign_in_editor


@pytest.fixture
def anonymous_browser(app):
    """A browser that is not signed in."""
    return Browser(app)


@pytest.fixture
async def editor(app):
    return await sign_in_editor(app)


@pytest.fixture
async def other_editor(app):
    return await sign_in_editor(app, "other@example.com")
