{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% import "parts/question.html" as questions with context %}
{% import "parts/report.html" as report_parts with context %}
{% set section = "dashboard" %}

{% block title %}{{ t("dashboard.title") }}{% endblock %}
{% block subtitle %}<p class="muted">{{ page.format_date(page.today, "long") }}</p>{% endblock %}
{% block actions %}
<a class="button primary" href="/admin/questions/new">{{ ui.icon("add") }}{{ t("questions.new") }}</a>
{% endblock %}

{% macro counter(url, icon, label, count) %}
<a class="card list-row counter" href="{{ url }}">
  <span class="icon-tile {{ 'warning' if count else 'success' }}">{{ ui.icon(icon) }}</span>
  <span class="grow">{{ label }}</span>
  <span class="number">{{ "{:,}".format(count) }}</span>
</a>
{% endmacro %}

{% block content %}
{% set today = days[0] %}
<section class="hero list-row dashboard-hero" aria-labelledby="today">
  <div class="stack grow">
    <h2 id="today">{{ ui.chip(t("dashboard.today"), icon_name="sunny", tone="") }}</h2>
    <div>
      {% if today.question %}
        <p class="hero-sentence">{{ questions.sentence(today.question.sentence) }}</p>
        <p class="note">{{ today.question.source }}</p>
      {% else %}
        <p class="hero-sentence">{{ t("dashboard.today_empty") }}</p>
        <p class="note">{{ t("schedule.carry_over") }}</p>
      {% endif %}
    </div>
    <p>
      {% if today.question %}
        <a class="button accent" href="/admin/questions/{{ today.question.id }}/edit">{{ t("dashboard.open_question") }}</a>
      {% else %}
        <a class="button accent" href="/admin/schedule/{{ today.date }}">{{ t("schedule.choose") }}</a>
      {% endif %}
    </p>
  </div>
  {{ ui.mascot("open" if today.question else "worried", 128) }}
</section>

<div class="counters">
  {{ counter("/admin/questions?audio=missing", "volume-high", t("audio.states.missing"), audio_counts["missing"]) }}
  {{ counter("/admin/questions?audio=stale", "volume-high", t("audio.states.stale"), audio_counts["stale"]) }}
  {{ counter("/admin/reports", "flag", t("dashboard.open_reports"), reports.total_count) }}
</div>

<div class="columns">
  <section class="card flush">
    <div class="card-header row spread">
      <h2>{{ t("dashboard.upcoming") }}</h2>
      <a href="/admin/schedule">{{ t("dashboard.open_calendar") }}</a>
    </div>
    <ul class="list">
      {% for day in days %}
      <li class="list-row {{ 'warning' if not day.question }}">
        <time class="upcoming-date" datetime="{{ day.date }}">{{ page.format_date(day.date) }}</time>
        {% if day.question %}
          <a class="title-link grow" href="/admin/schedule/{{ day.date }}">{{ day.question.grammar_point }}</a>
          {% if day.question.audio_state != "current" %}{{ questions.audio_chip(day.question.audio_state) }}{% endif %}
        {% else %}
          <p class="row spread grow">
            <strong class="row">{{ ui.icon("warning") }}{{ t("schedule.empty_day") }}</strong>
            <a href="/admin/schedule/{{ day.date }}">{{ t("schedule.choose") }}</a>
          </p>
        {% endif %}
      </li>
      {% endfor %}
    </ul>
  </section>

  <section class="card flush">
    <div class="card-header row spread">
      <h2>{{ t("dashboard.latest_reports") }}</h2>
      <a href="/admin/reports">{{ t("dashboard.all_reports") }}</a>
    </div>
    {% if reports.rows %}
      <ul class="list">
        {% for report in reports.rows[:3] %}<li>{{ report_parts.summary(report) }}</li>{% endfor %}
      </ul>
    {% else %}
      {{ ui.empty_state("reports.empty.open") }}
    {% endif %}
  </section>
</div>
{% endblock %}
