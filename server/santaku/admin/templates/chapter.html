{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% import "parts/question.html" as questions with context %}
{% set section = "chapters" %}

{% block title %}{{ t("chapters.heading", order=chapter.order, title=page.choose_title(chapter.title, chapter.title_en)) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/admin/chapters", t("chapters.title")) }}{% endblock %}

{% macro title_fields(record, label) %}
<div class="columns">
  {{ forms.merged_field(state, "title-" ~ record.id, t("chapters.title_ja", name=label), lang="ja") }}
  {{ forms.merged_field(state, "title_en-" ~ record.id, t("chapters.title_en", name=label)) }}
</div>
{% endmacro %}

{% macro move_button(question, direction, is_disabled) %}
<button class="button plain icon-only" name="direction" value="{{ direction }}" aria-label="{{ t('chapters.move_' ~ direction, id=question.id) }}" {{ "disabled" if is_disabled }}>{{ ui.icon("chevron-" ~ direction) }}</button>
{% endmacro %}

{% block content %}
{% call forms.merged_form("/admin/chapters/" ~ chapter.id, state, class="card stack") %}
  <h2>{{ t("chapters.titles") }}</h2>
  {{ title_fields(chapter, t("chapters.chapter")) }}
  {% for record in sections %}{{ title_fields(record, t("chapters.section", id=record.id)) }}{% endfor %}
  <p><button class="button primary">{{ t("chapters.save") }}</button></p>
{% endcall %}

{% for record in sections %}
<section class="card flush">
  <div class="card-header row spread">
    <h2>{{ record.id }} {{ page.choose_title(record.title, record.title_en) }}</h2>
    <a class="button tonal" href="/admin/questions/new?section={{ record.id }}">{{ ui.icon("add") }}{{ t("chapters.add_question") }}</a>
  </div>
  <ol class="list">
    {% for question in chapter_questions | selectattr("section_id", "eq", record.id) %}
    <li class="list-row ordered-question" id="question-{{ question.id }}">
      <span class="bubble">{{ loop.index }}</span>
      <div class="grow">{{ questions.link(question) }}{{ questions.details(question) }}</div>
      {{ questions.status_chip(question.status) if question.status == "draft" }}
      {% set is_first, is_last = loop.first, loop.last %}
      {% call forms.form("/admin/questions/%s/move" % question.id, class="nowrap") %}
        {{ move_button(question, "up", is_first) }}
        {{ move_button(question, "down", is_last) }}
      {% endcall %}
    </li>
    {% else %}
    <li class="muted">{{ t("chapters.no_questions") }}</li>
    {% endfor %}
  </ol>
</section>
{% endfor %}
{% endblock %}
