{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% import "parts/question.html" as questions with context %}
{% set section = "questions" %}

{% block title %}{{ t("question.heading", id=question.id) if question else t("questions.new") }}{% endblock %}
{% block back_link %}{{ ui.back_link("/admin/questions", t("questions.title")) }}{% endblock %}

{% block subtitle %}
{% if question %}
<p class="row shortcuts">
  <span>{{ questions.status_chip(question.status) }} {{ questions.audio_chip(question.audio_state) }}</span>
  <a href="#audio">{{ t("audio.title") }}</a>
  <a href="#statistics">{{ t("statistics.title") }}</a>
</p>
{% endif %}
{% endblock %}

{% block actions %}
{% if question %}
  <a class="button plain" href="/admin/questions/new?section={{ question.section_id or 'daily' }}">{{ ui.icon("add") }}{{ t("questions.new") }}</a>
  {% set action = "/admin/questions/%s/status" % question.id %}
  {% if question.status == "archived" %}
    {% call forms.form(action) %}
      <button class="button" name="status" value="published">{{ t("question.restore") }}</button>
    {% endcall %}
  {% else %}
    {% call forms.form(action, **{"data-confirm": t("question.confirm_archive")}) %}
      <button class="button" name="status" value="archived">{{ ui.icon("archive") }}{{ t("question.archive") }}</button>
    {% endcall %}
  {% endif %}
{% endif %}
{% endblock %}

{% block content %}
{% if question and reports.total_count %}
  {% call ui.notice("warning") %}
    {{ t("question.open_reports", count=reports.total_count) }}
    <a href="/admin/reports?question={{ question.id }}">{{ t("question.read_reports") }}</a>
  {% endcall %}
{% endif %}
<div class="editor">
  <div class="stack">
    {% include "question/form.html" %}
    {% if question %}
      {% include "question/audio.html" %}
      {% include "question/statistics.html" %}
    {% endif %}
  </div>
  <section class="editor-preview stack tight" aria-labelledby="preview-heading" tabindex="0">
    <h2 id="preview-heading">{{ t("preview.title") }}</h2>
    <div id="preview-failure" hidden>{% call ui.notice("warning") %}{{ t("preview.failed") }}{% endcall %}</div>
    <div class="stack" data-preview-url="/admin/questions/preview" data-form="question-form">
      {% include "question/preview.html" %}
    </div>
  </section>
</div>
{% endblock %}
