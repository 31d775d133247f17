{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% import "parts/question.html" as questions with context %}
{% set section = "questions" %}

{% block title %}{{ t("questions.title") }}{% endblock %}
{% block actions %}
<a class="button primary" href="/admin/questions/new">{{ ui.icon("add") }}{{ t("questions.new") }}</a>
{% endblock %}

{% block content %}
<form class="card filters" role="search" action="/admin/questions">
  {{ forms.field("q", t("questions.keyword"), query.q, type="search", maxlength=200, placeholder=t("questions.keyword_placeholder")) }}
  {{ forms.field("group", t("questions.group"), query.group, options=[
    ("", t("questions.all")), ("daily", t("questions.daily")), ("unscheduled", t("questions.unscheduled")),
  ] + chapter_options) }}
  {{ forms.field("status", t("fields.status"), query.status, options=[
    ("", t("questions.not_archived")), ("published", t("status.published")),
    ("draft", t("status.draft")), ("archived", t("status.archived")),
  ]) }}
  {{ forms.field("audio", t("audio.title"), query.audio, options=[
    ("", t("questions.all")), ("current", t("audio.states.current")),
    ("missing", t("audio.states.missing")), ("stale", t("audio.states.stale")),
  ]) }}
  <button class="button tonal">{{ ui.icon("search") }}{{ t("questions.search") }}</button>
</form>

{% if results.rows %}
<p class="row spread">
  <strong>{{ t("questions.count", count=results.total_count) }}</strong>
  {% if not query.is_empty %}<a href="/admin/questions">{{ t("questions.clear_filters") }}</a>{% endif %}
</p>
<div class="card flush">
  <table class="question-table">
    <thead>
      <tr>
        <th scope="col">{{ t("fields.sentence") }}</th>
        <th scope="col">{{ t("fields.status") }}</th>
        <th scope="col">{{ t("audio.title") }}</th>
        <th scope="col">{{ t("statistics.correct_rate") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for question in results.rows %}
      {% set answers = statistics[question.id] %}
      <tr>
        <td>{{ questions.link(question) }}{{ questions.details(question) }}</td>
        <td>{{ questions.status_chip(question.status) }}</td>
        <td>{{ questions.audio_chip(question.audio_state) }}</td>
        <td class="nowrap">
          {% if answers.learner_count %}
            <strong>{{ answers.get_percent(question.correct_index) }}%</strong>
            <span class="note">{{ t("statistics.learner_count", count=answers.learner_count) }}</span>
          {% else %}
            <span class="note">{{ t("statistics.no_answers") }}</span>
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ ui.pagination(results) }}
{% elif query.is_empty %}
<div class="card">
  {% call ui.empty_state("questions.empty", "open") %}<a class="button" href="/admin/import">{{ t("import.heading") }}</a>{% endcall %}
</div>
{% else %}
<div class="card">
  {% call ui.empty_state("questions.no_match") %}<a class="button" href="/admin/questions">{{ t("questions.clear_filters") }}</a>{% endcall %}
</div>
{% endif %}
{% endblock %}
