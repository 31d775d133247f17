"""Public pages that the app and the store listings link to."""

from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates

from santaku.context import Context
from santaku.schemas import Locale

TOKENS_DIRECTORY = Path(__file__).parent.parent / "admin" / "static" / "styles"
HEADERS = {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}

templates = Jinja2Templates([Path(__file__).parent / "templates", TOKENS_DIRECTORY])
router = APIRouter(include_in_schema=False)


@router.get("/terms", name="terms")
@router.get("/privacy", name="privacy")
@router.get("/account-deletion", name="account-deletion")
async def show_legal_page(request: Request, context: Context, lang: Locale = "ja") -> HTMLResponse:
    page = request.scope["route"].name
    values = {
        "page": page,
        "lang": lang,
        "operator_name": context.config.operator_name,
        "contact_email": context.config.contact_email,
    }
    return templates.TemplateResponse(request, f"{lang}/{page}.html", values, headers=HEADERS)
