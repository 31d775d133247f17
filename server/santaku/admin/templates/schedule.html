{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% set section = "schedule" %}

{% block title %}{{ t("schedule.title") }}{% endblock %}
{% block subtitle %}<p class="muted">{{ t("schedule.introduction") }}</p>{% endblock %}

{% macro month_link(day, direction, icon) %}
<a class="button tonal icon-only" href="/admin/schedule?month={{ day.isoformat()[:7] }}" aria-label="{{ t('schedule.' ~ direction) }}">{{ ui.icon(icon) }}</a>
{% endmacro %}

{% block content %}
{% set empty_count = days | selectattr("date", "ge", page.today) | rejectattr("question") | list | length %}
<div class="row spread">
  <div class="row">
    {{ month_link(previous_month, "previous_month", "chevron-back") }}
    <h2 class="calendar-month">{{ page.format_date(days[0].date, "month") }}</h2>
    {{ month_link(next_month, "next_month", "chevron-forward") }}
    <a class="button plain" href="/admin/schedule">{{ t("schedule.this_month") }}</a>
  </div>
  {% if empty_count and available_count %}
    {% call forms.form("/admin/schedule/fill?month=" ~ days[0].date.isoformat()[:7], class="row") %}
      <span class="note">{{ t("schedule.fill_counts", empty_count=empty_count, available_count=available_count) }}</span>
      <button class="button primary">{{ ui.icon("sparkles") }}{{ t("schedule.fill") }}</button>
    {% endcall %}
  {% endif %}
</div>
{% if empty_count and not available_count %}
  {% call ui.notice("warning") %}
    {{ t("schedule.nothing_to_fill", count=empty_count) }}
    <a href="/admin/questions/new?section=daily">{{ t("questions.new") }}</a>
  {% endcall %}
{% endif %}

<div class="card calendar-card">
  <div class="calendar weekdays note" aria-hidden="true">
    {% for weekday in range(7) %}<span>{{ t("date.weekdays." ~ weekday) }}</span>{% endfor %}
  </div>
  <ol class="calendar">
    {% for _ in range(days[0].date.weekday()) %}<li class="calendar-gap" aria-hidden="true"></li>{% endfor %}
    {% for day in days %}
    {% set is_past = day.date < page.today %}
    <li>
      <a class="calendar-day {{ 'past' if is_past else 'success' if day.question else 'warning' }}" href="/admin/schedule/{{ day.date }}" {% if day.date == page.today %}aria-current="date"{% endif %}>
        <time datetime="{{ day.date }}">
          <span class="day-number" aria-hidden="true">{{ day.date.day }}</span>
          <span class="day-name">{{ page.format_date(day.date) }}</span>
          {{ ui.icon("lock-closed") if is_past }}
          {{ ui.chip(t("schedule.today"), "accent") if day.date == page.today }}
        </time>
        {% if day.question %}
          <span class="day-question">{{ day.question.grammar_point }}</span>
          {% if day.question.status == "archived" %}<span class="note">{{ t("status.archived") }}</span>{% endif %}
        {% elif not is_past %}
          <span class="day-question">{{ ui.icon("add") }}{{ t("schedule.empty_day") }}</span>
        {% endif %}
      </a>
    </li>
    {% endfor %}
  </ol>
</div>
{% endblock %}
