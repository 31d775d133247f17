{# A signed-in page. It sets `section` to its entry in the navigation. #}
{% extends "base.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}

{% block body %}
{% set section_url = "/admin/" ~ ("" if section == "dashboard" else section) %}
<a class="skip-link" href="#main">{{ t("console.skip") }}</a>
<div class="shell">
  <header class="sidebar">
    <a class="brand" href="/admin/">
      <img src="/admin/static/images/mark.svg" alt="" width="40" height="40">
      <span>Santaku <span class="note">{{ t("console.name") }}</span></span>
    </a>
    <nav aria-label="{{ t('console.menu') }}">
      <ul class="navigation">
        {% for name, icon in [
          ("dashboard", "home"), ("questions", "documents"), ("chapters", "library"),
          ("schedule", "calendar"), ("audio", "volume-high"), ("import", "swap-vertical"),
          ("reports", "flag"),
        ] %}
        <li>
          <a class="navigation-item" href="/admin/{{ name if name != 'dashboard' }}" {% if name == section %}aria-current="page"{% endif %}>
            {{ ui.icon(icon) }}{{ t(name ~ ".title") }}
            {% if name == "reports" and page.open_report_count %}{{ ui.chip(page.open_report_count, "accent") }}{% endif %}
          </a>
        </li>
        {% endfor %}
      </ul>
    </nav>
    <div class="account">
      <p class="note">{{ page.editor.email }}</p>
      {{ ui.language_link("navigation-item", section_url) }}
      {% call forms.form("/admin/sign-out") %}
        <button class="navigation-item">{{ ui.icon("log-out") }}{{ t("console.sign_out") }}</button>
      {% endcall %}
    </div>
  </header>
  <main id="main" class="page stack">
    <div class="row spread">
      <div>
        {% block back_link %}{% endblock %}
        <h1>{{ self.title() }}</h1>
        {% block subtitle %}{% endblock %}
      </div>
      <div class="row">{% block actions %}{% endblock %}</div>
    </div>
    {% if success_message %}
      {% call ui.notice("success") %}{{ success_message }}{% endcall %}
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
