{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% import "parts/question.html" as questions with context %}
{% set section = "schedule" %}

{% block title %}{{ page.format_date(day.date, "long") }}{% endblock %}
{% block back_link %}{{ ui.back_link("/admin/schedule?month=" ~ day.date.isoformat()[:7], t("schedule.title")) }}{% endblock %}

{% macro assignment_button(question_id, label) %}
{% set confirmation = t("schedule.confirm_today") if day.date == page.today and day.question else none %}
{% call forms.form("/admin/schedule/" ~ day.date, **{"data-confirm": confirmation}) %}
  <input type="hidden" name="replaced_id" value="{{ day.question.id if day.question }}">
  <button class="button tonal nowrap" name="question_id" value="{{ question_id }}">{{ label }}</button>
{% endcall %}
{% endmacro %}

{% block content %}
{% set is_past = day.date < page.today %}
{% if error %}
  {% call ui.notice("danger") %}{{ error }}{% endcall %}
{% elif is_past %}
  {% call ui.notice("neutral") %}{{ t("schedule.frozen") }}{% endcall %}
{% endif %}

<section class="card stack">
  <h2>{{ t("schedule.question_of_day") }}</h2>
  {% if day.question %}
    <div class="row">
      <div class="grow">{{ questions.link(day.question) }}{{ questions.details(day.question) }}</div>
      {{ questions.status_chip(day.question.status) }}
      {{ assignment_button("", t("schedule.remove")) if not is_past }}
    </div>
  {% else %}
    <p class="muted">{{ t("schedule.no_question") }} {{ t("schedule.carry_over") }}</p>
  {% endif %}
</section>

{% if not is_past %}
<section class="card flush">
  <div class="card-header row spread">
    <div>
      <h2>{{ t("schedule.replace" if day.question else "schedule.choose") }}</h2>
      <p class="note">{{ t("schedule.candidates_hint") }}</p>
    </div>
    <form class="inline-search" role="search" action="/admin/schedule/{{ day.date }}">
      <input class="input" type="search" name="q" value="{{ keyword }}" maxlength="200" aria-label="{{ t('questions.keyword') }}" placeholder="{{ t('questions.keyword_placeholder') }}">
      <button class="button tonal nowrap">{{ t("questions.search") }}</button>
    </form>
  </div>
  {% if candidates.rows %}
  <ul class="list">
    {% for question in candidates.rows %}
    <li class="row">
      <div class="grow">{{ questions.link(question) }}{{ questions.details(question) }}</div>
      {{ ui.chip(t("schedule.was_shown")) if question.was_shown }}
      {{ assignment_button(question.id, t("schedule.move_here" if question.publish_date else "schedule.assign")) }}
    </li>
    {% endfor %}
  </ul>
  {% else %}
    {% call ui.empty_state("questions.no_match" if keyword else "schedule.no_candidates") %}
      <a class="button" href="/admin/questions/new?section=daily&amp;date={{ day.date }}">{{ t("questions.new") }}</a>
    {% endcall %}
  {% endif %}
</section>
{{ ui.pagination(candidates) }}
{% endif %}
{% endblock %}
