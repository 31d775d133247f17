{% import "parts/ui.html" as ui with context %}
{% import "parts/question.html" as questions with context %}

<section class="phone stack">
  <h3 class="note">{{ t("preview.quiz") }}</h3>
  <div class="card phone-question stack tight">
    {% if preview.sentence %}
      <p class="phone-sentence multiline">{{ questions.sentence(preview.sentence) }}</p>
    {% else %}
      <p class="muted">{{ t("preview.empty") }}</p>
    {% endif %}
    <p class="note multiline" lang="ja">{{ preview.translation_ja }}</p>
  </div>
  {% for index in range(3) %}
  <p class="phone-choice list-row" lang="en"><span class="bubble">{{ index + 1 }}</span>{{ preview["choices.%d" % index] }}</p>
  {% endfor %}
</section>

{% if preview.sentence %}
<section class="phone stack">
  <h3 class="note">{{ t("preview.explanation") }}</h3>
  <div class="card stack tight">
    <p class="phone-sentence multiline">{{ questions.sentence(preview.sentence, preview.get("choices." ~ preview.correct_index)) }}</p>
    <p class="note multiline" lang="ja">{{ preview.translation_ja }}</p>
    {% if preview.source %}<p class="note phone-source">{{ t("preview.source", source=preview.source) }}</p>{% endif %}
  </div>
  <p class="row">{{ ui.chip(t("preview.point"), "accent") }}<strong lang="ja">{{ preview.grammar_point }}</strong></p>
  <div class="markdown" lang="ja">{{ preview.explanation }}</div>
  <div class="card flush">
    <ul class="list">
      {% for index in range(3) %}
      {% set is_correct = preview.correct_index == index | string %}
      <li class="list-row {{ 'success' if is_correct }}">
        {{ questions.verdict_bubble(is_correct) }}
        <div class="grow">
          <strong lang="en">{{ preview["choices.%d" % index] }}</strong>
          <p class="note multiline" lang="ja">{{ preview["choice_notes.%d" % index] }}</p>
        </div>
      </li>
      {% endfor %}
    </ul>
  </div>
</section>
{% endif %}
