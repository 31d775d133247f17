{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% set section = "import" %}

{% block title %}{{ t("import.title") }}{% endblock %}
{% block subtitle %}<p class="muted">{{ t("import.introduction") }}</p>{% endblock %}

{% macro downloads(name) %}
<section class="card stack">
  <h2>{{ t("export.%s.title" % name) }}</h2>
  <p class="grow">{{ t("export.%s.message" % name) }}</p>
  <p class="row">
    {% for file_format in ["xlsx", "csv"] %}
    <a class="button" href="/admin/export/{{ name }}.{{ file_format }}">{{ ui.icon("download") }}{{ t("export.%s.%s" % (name, file_format)) }}</a>
    {% endfor %}
  </p>
</section>
{% endmacro %}

{% block content %}
{% call forms.form("/admin/import", class="card stack", enctype="multipart/form-data") %}
  <h2>{{ t("import.heading") }}</h2>
  <ol class="row steps">
    {% for step in ["choose", "check", "apply"] %}
    <li class="list-row"><span class="bubble filled" aria-hidden="true">{{ loop.index }}</span>{{ t("import.steps." ~ step) }}</li>
    {% endfor %}
  </ol>
  {{ forms.file_field("file", t("import.file"), ".xlsx,.csv,.tsv,.txt", max_bytes, t("import.file_hint", megabytes=max_bytes // 2 ** 20, row_count=max_row_count), error) }}
  <p><button class="button primary">{{ t("import.preview") }}</button></p>
  <details>
    <summary>{{ t("import.help_title") }}</summary>
    <div class="stack import-help">
      <p>{{ t("import.help") }}</p>
      <dl class="changes">
        {% for column, instruction, _ in guide_rows %}<dt><strong>{{ column }}</strong></dt><dd>{{ instruction }}</dd>{% endfor %}
      </dl>
    </div>
  </details>
{% endcall %}
<div class="columns">
  {{ downloads("template") }}
  {{ downloads("questions") }}
</div>
{% endblock %}
