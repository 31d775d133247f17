{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% set section = "chapters" %}

{% block title %}{{ t("chapters.title") }}{% endblock %}
{% block subtitle %}<p class="muted">{{ t("chapters.introduction") }}</p>{% endblock %}

{% block content %}
{% if chapters %}
<ul class="columns">
  {% for chapter in chapters %}
  <li>
    <a class="card list-row counter" href="/admin/chapters/{{ chapter.id }}">
      <span class="bubble filled chapter-number">{{ chapter.order }}</span>
      <span class="grow stack tight">
        <span lang="ja">{{ chapter.title }}</span>
        <span class="note" lang="en">{{ chapter.title_en }}</span>
      </span>
      <span class="note">{{ t("questions.count", count=chapter.question_count) }}</span>
      {{ ui.icon("chevron-forward") }}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
<div class="card">{{ ui.empty_state("chapters.empty") }}</div>
{% endif %}
{% endblock %}
