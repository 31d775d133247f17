{% import "parts/question.html" as questions with context %}

{% macro share(index, label) %}
{% set is_correct = index == question.correct_index %}
<li class="list-row">
  {{ questions.verdict_bubble(is_correct) }}
  <label class="grow stack tight">
    <span class="row spread">
      <strong>{{ label }}</strong>
      <span><strong>{{ answers.get_percent(index) }}%</strong> <span class="note">{{ t("statistics.learner_count", count=answers.counts[index]) }}</span></span>
    </span>
    <progress class="{{ 'correct' if is_correct }}" max="{{ answers.learner_count }}" value="{{ answers.counts[index] }}"></progress>
  </label>
</li>
{% endmacro %}

<section class="card stack" id="statistics">
  <div class="row spread">
    <h2>{{ t("statistics.title") }}</h2>
    {% if answers.learner_count %}
    <p><span class="note">{{ t("statistics.correct_rate") }}</span> <span class="number">{{ answers.get_percent(question.correct_index) }}%</span></p>
    {% endif %}
  </div>
  {% if answers.learner_count %}
    <ul class="stack">
      {% for choice in question.choices %}{{ share(loop.index0, choice) }}{% endfor %}
      {{ share(none, t("statistics.timeout")) }}
    </ul>
  {% else %}
    <p class="muted">{{ t("statistics.empty") }}</p>
  {% endif %}
  <p class="note">{{ t("statistics.method") }}</p>
</section>
