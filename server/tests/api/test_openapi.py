from santaku.openapi import OPENAPI_PATH, render_openapi


def test_committed_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "openapi.json is stale. Run: npm run generate:api"
