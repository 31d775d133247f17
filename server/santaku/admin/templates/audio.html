{% extends "console.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}
{% import "parts/question.html" as questions with context %}
{% set section = "audio" %}

{% block title %}{{ t("audio.title") }}{% endblock %}
{% block subtitle %}<p class="muted">{{ t("audio.introduction") }}</p>{% endblock %}

{% block content %}
{% if stored_count %}{% call ui.notice("success") %}{{ t("audio.stored", count=stored_count) }}{% endcall %}{% endif %}
{% if generation_error %}{% call ui.notice("danger") %}{{ generation_error }}{% endcall %}{% endif %}
{% if rejected_files %}
  {% call ui.notice("danger") %}
    <strong>{{ t("audio.rejected", count=rejected_files | length) }}</strong>
    <dl class="changes">
      {% for file in rejected_files %}<dt><strong>{{ file.filename }}</strong></dt><dd>{{ file.reason }}</dd>{% endfor %}
    </dl>
  {% endcall %}
{% endif %}

{% call forms.form("/admin/audio", class="card stack", enctype="multipart/form-data") %}
  <h2>{{ t("audio.batch_title") }}</h2>
  <p>{{ t("audio.batch_message") }}</p>
  {{ forms.file_field("files", t("audio.files"), ".mp3,.m4a", max_batch_bytes, t("audio.files_hint"), upload_error, multiple="") }}
  <p><button class="button primary">{{ ui.icon("cloud-upload") }}{{ t("audio.upload") }}</button></p>
{% endcall %}

<section class="card flush">
  {% if results.rows %}
    <div class="card-header row spread">
      <h2>{{ t("audio.needed") }} {{ ui.chip(t("questions.count", count=results.total_count), "warning") }}</h2>
      {% if can_generate %}
        {% call forms.form("/admin/audio/generate?page=%d" % results.number) %}
          <button class="button tonal">{{ ui.icon("sparkles") }}{{ t("audio.generate_batch", count=results.rows | length) }}</button>
        {% endcall %}
      {% else %}
        <p class="note">{{ t("audio.no_synthesizer") }}</p>
      {% endif %}
    </div>
    <ul class="list">
      {% for question in results.rows %}
      <li class="list-row">
        <div class="grow">{{ questions.link(question, "#audio") }}{{ questions.details(question) }}</div>
        {{ questions.audio_chip(question.audio_state) }}
      </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("audio.empty", "joy") }}
  {% endif %}
</section>
{{ ui.pagination(results) }}
{% endblock %}
