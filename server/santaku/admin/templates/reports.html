{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% import "parts/report.html" as report_parts with context %}
{% set section = "reports" %}

{% block title %}{{ t("reports.title") }}{% endblock %}
{% block subtitle %}<p class="muted">{{ t("reports.introduction") }}</p>{% endblock %}

{% block content %}
<div class="row spread">
  <nav class="tabs" aria-label="{{ t('reports.title') }}">
    {% for name in ["open", "resolved"] %}
    <a href="{{ page.build_url(state=name, page=1) }}" {% if name == state %}aria-current="page"{% endif %}>{{ t("reports.states." ~ name) }}</a>
    {% endfor %}
  </nav>
  {% if question_id %}
  <p class="row">{{ t("reports.one_question", id=question_id) }} <a href="/admin/reports">{{ t("dashboard.all_reports") }}</a></p>
  {% endif %}
</div>
<div class="card flush">
  {% if reports.rows %}
  {% set action = "resolve" if state == "open" else "reopen" %}
  <ul class="list">
    {% for report in reports.rows %}
    <li class="row">
      {{ report_parts.summary(report) }}
      {% call forms.form("/admin/reports/%d/%s?%s" % (report.id, action, page.request.url.query)) %}
        <button class="button tonal">{{ t("reports." ~ action) }}</button>
      {% endcall %}
    </li>
    {% endfor %}
  </ul>
  {% else %}
    {{ ui.empty_state("reports.empty." ~ state) }}
  {% endif %}
</div>
{{ ui.pagination(reports) }}
{% endblock %}
