{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}

<section class="card stack" id="audio">
  <h2>{{ t("audio.title") }}</h2>
  {% if question.audio_state == "stale" %}
    {% call ui.notice("warning") %}
      {{ t("audio.stale_message") }}
      <p lang="en">{{ question.audio_sentence }}</p>
    {% endcall %}
  {% elif question.audio_state == "missing" %}
    {% call ui.notice("warning") %}{{ t("audio.missing_message") }}{% endcall %}
  {% endif %}
  {% if question.audio_filename %}
    <audio controls preload="metadata" src="/audio/{{ question.audio_filename }}" aria-label="{{ t('audio.listen') }}"></audio>
  {% endif %}
  <p><span class="note">{{ t("audio.sentence") }}</span><br><strong lang="en">{{ question.full_sentence }}</strong></p>
  {% call forms.form("/admin/audio/%s/upload" % question.id, class="stack", enctype="multipart/form-data") %}
    {{ forms.file_field("file", t("audio.file"), ".mp3,.m4a", max_audio_bytes, t("audio.file_hint"), audio_error) }}
    <div class="row">
      <button class="button">{{ ui.icon("cloud-upload") }}{{ t("audio.upload") }}</button>
      {% if can_generate %}<button class="button plain" form="generate-audio">{{ ui.icon("sparkles") }}{{ t("audio.generate") }}</button>{% endif %}
    </div>
  {% endcall %}
  {% set confirmation = t("audio.confirm_replace") if question.audio_state == "current" else none %}
  {% call forms.form("/admin/audio/%s/generate" % question.id, id="generate-audio", hidden="", **{"data-confirm": confirmation}) %}{% endcall %}
</section>
