from urllib.parse import urljoin

from bs4 import BeautifulSoup

from santaku.admin.editors import add_editor
from tests.support.learners import ApiClient

EDITOR_EMAIL = "editor@example.com"


class ConsolePage:
    """A response of the console, with its forms as a browser would submit them."""

    def __init__(self, browser, response):
        self.browser = browser
        self.response = response
        self.status = response.status_code
        self.path = response.url.path
        self.document = BeautifulSoup(response.text, "html.parser")

    @property
    def text(self):
        return " ".join(self.document.get_text().split())

    def list_texts(self, selector):
        return [" ".join(item.get_text().split()) for item in self.document.select(selector)]

    def get_error(self, field_name):
        return self.document.find(id=f"{field_name}-error").get_text()

    def get_value(self, field_name):
        form = self.document.find(attrs={"name": field_name}).find_parent("form")
        return read_form(form)[field_name]

    def find_button(self, label, within):
        buttons = self.document.select(f"{within} button")
        return next(
            button for button in buttons if label == button.get("aria-label", button.text.strip())
        )

    async def submit_form(self, label, values=None, *, files=None, within="body"):
        """Press the button `label` after entering `values` into its form."""
        button = self.find_button(label, within)
        form_id = button.get("form")
        form = self.document.find(id=form_id) if form_id else button.find_parent("form")
        data = read_form(form) | (values or {})
        if button.get("name"):
            data[button["name"]] = button["value"]
        url = urljoin(str(self.response.url), button.get("formaction", form["action"]))
        return ConsolePage(self.browser, await self.browser.post(url, data=data, files=files))


def read_form(form):
    values = {}
    for field in form.select("input:not([type=file], [type=radio]), input[checked]"):
        values[field["name"]] = field["value"]
    for field in form.select("textarea"):
        values[field["name"]] = field.text.removeprefix("\n").replace("\n", "\r\n")
    for field in form.select("select"):
        values[field["name"]] = (field.select_one("[selected]") or field.option)["value"]
    return values


class Browser(ApiClient):
    def __init__(self, app, language="en"):
        super().__init__(app, follow_redirects=True, headers={"Accept-Language": language})

    async def open_page(self, path):
        return ConsolePage(self, await self.get(f"/admin{path}"))

    async def request_code(self, email, path="/"):
        return await (await self.open_page(path)).submit_form("Send code", {"email": email})


async def register_editor(app, email=EDITOR_EMAIL):
    async with app.state.context.engine.begin() as connection:
        await add_editor(connection, email)


async def sign_in_editor(app, email=EDITOR_EMAIL):
    await register_editor(app, email)
    browser = Browser(app)
    page = await browser.request_code(email)
    code = app.state.context.integrations.mail_sender.find_code(email)
    await page.submit_form("Sign in", {"code": code})
    return browser
