"""Renders an explanation as HTML that is safe to put in a page."""

from markdown_it import MarkdownIt
from markupsafe import Markup
from mdit_py_cjk_friendly import cjk_friendly

# The "js-default" preset escapes raw HTML. An image would be loaded from another host.
PARSER = MarkdownIt("js-default").disable("image").use(cjk_friendly)
# The app shows every line break, whereas the plugin joins lines of Japanese.
PARSER.add_render_rule("softbreak", lambda *arguments: "<br>\n")


def render_markdown(text: str) -> Markup:
    return Markup(PARSER.render(text))
