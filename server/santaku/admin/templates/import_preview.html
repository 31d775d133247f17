{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% import "parts/question.html" as questions with context %}
{% set section = "import" %}
{% set max_listed_rows = 200 %}

{% block title %}{{ t("import.preview_title") }}{% endblock %}
{% block back_link %}{{ ui.back_link("/admin/import", t("import.title")) }}{% endblock %}
{% block subtitle %}<p class="muted multiline">{{ pending.filename }}</p>{% endblock %}

{% macro counter(name, count, icon, tone) %}
<li class="card list-row tally">
  <span class="icon-tile {{ tone if count else 'neutral' }}">{{ ui.icon(icon) }}</span>
  <span class="grow">{{ t("import.counts." ~ name) }}</span>
  <span class="number">{{ "{:,}".format(count) }}</span>
</li>
{% endmacro %}

{% macro row_list(name, rows) %}
{% if rows %}
<section class="card flush">
  <h2 class="card-header">{{ t("import.lists." ~ name) }}</h2>
  <ul class="list">
    {% for row in rows[:max_listed_rows] %}
    <li class="list-row import-row">
      {{ ui.chip(row.location.label.get_text(page.locale), "danger" if name == "errors" else "neutral") }}
      <div class="grow stack tight">{{ caller(row) }}</div>
    </li>
    {% endfor %}
    {% if rows | length > max_listed_rows %}
    <li class="muted">{{ t("import.more_rows", count=rows | length - max_listed_rows) }}</li>
    {% endif %}
  </ul>
</section>
{% endif %}
{% endmacro %}

{% macro summary(question) %}
<div>
  {{ questions.sentence(question.sentence, question.choices[question.correct_index]) }}
  {{ questions.details(question) }}
</div>
{% endmacro %}

{% block content %}
{% if refusal %}{% call ui.notice("danger") %}{{ refusal }}{% endcall %}{% endif %}
<ul class="counters">
  {{ counter("added", plan.added | length, "add", "success") }}
  {{ counter("changed", plan.changed | length, "swap-vertical", "warning") }}
  {{ counter("unchanged", plan.unchanged_count, "document-text", "neutral") }}
  {{ counter("errors", plan.errors | length, "alert-circle", "danger") }}
</ul>
{% if plan.ignored_headers %}
  {% call ui.notice("warning") %}{{ t("import.ignored_headers", headers=plan.ignored_headers | join(", ")) }}{% endcall %}
{% endif %}
{% if plan.ignored_sheets %}
  {% call ui.notice("warning") %}{{ t("import.ignored_sheets", sheets=plan.ignored_sheets | join(", ")) }}{% endcall %}
{% endif %}

{% if plan.errors %}
  <div class="card row spread">
    <p class="grow" role="alert"><strong>{{ t("import.has_errors") }}</strong></p>
    <a class="button primary" href="/admin/import">{{ t("import.choose_again") }}</a>
  </div>
{% elif plan.added or plan.changed %}
  {% call forms.form("/admin/import/%s" % pending.id, class="card row spread") %}
    <input type="hidden" name="fingerprint" value="{{ plan.fingerprint }}">
    <p class="grow">{{ t("import.ready") }}</p>
    <div class="row">
      <a class="button plain" href="/admin/import">{{ t("import.cancel") }}</a>
      <button class="button primary">{{ t("import.apply") }}</button>
    </div>
  {% endcall %}
{% else %}
  <div class="card">
    {% call ui.empty_state("import.no_changes") %}<a class="button" href="/admin/import">{{ t("import.choose_again") }}</a>{% endcall %}
  </div>
{% endif %}

{% call(row) row_list("errors", plan.errors) %}
  <p><strong>{{ row.column.get_text(page.locale) }}</strong><br>{{ row.message.get_text(page.locale) }}</p>
{% endcall %}

{% call(row) row_list("changed", plan.changed) %}
  {{ summary(row.question) }}
  <dl class="changes">
    {% for difference in row.differences %}
    <dt class="note">{{ difference.column.get_text(page.locale) }}</dt>
    <dd>
      <del class="danger multiline">{{ difference.before.get_text(page.locale) or t("forms.empty_value") }}</del>
      →
      <ins class="success multiline">{{ difference.after.get_text(page.locale) or t("forms.empty_value") }}</ins>
    </dd>
    {% endfor %}
  </dl>
{% endcall %}

{% call(row) row_list("added", plan.added) %}
  {{ summary(row.question) }}
  <p class="row">
    {% for choice in row.question.choices %}{{ ui.chip(loop.index ~ ". " ~ choice) }}{% endfor %}
    <span class="note">{{ row.question.section_id or t("questions.daily") }} · {{ t("status." ~ row.question.status) }}</span>
  </p>
{% endcall %}
{% endblock %}
