{% import "parts/forms.html" as forms with context %}

{% macro field(name) %}{{ forms.merged_field(state, name, t("fields." ~ name), **kwargs) }}{% endmacro %}

{% set is_released = question and question.status != "draft" %}
{% set daily_options = [("daily", t("questions.daily"))] %}
{% set is_date_frozen = question and question.publish_date and question.publish_date < page.today %}

{% call forms.merged_form("/admin/questions/" ~ (question.id ~ "/edit" if question else "new"), state, id="question-form", class="stack") %}
<section class="card stack">
  <h2>{{ t("question.groups.question") }}</h2>
  {{ field("sentence", rows=2, hint=t("hints.sentence"), lang="en") }}
  <fieldset class="stack" {% if "correct_index" in state.errors %}aria-describedby="correct_index-error"{% endif %}>
    <legend class="visually-hidden">{{ t("fields.choices") }}</legend>
    {% for index in range(3) %}
    <div class="choice-fields">
      {{ forms.merged_field(state, "choices.%d" % index, t("fields.choice", number=index + 1), lang="en") }}
      <label class="radio">
        <input type="radio" name="correct_index" value="{{ index }}" {{ "checked" if state.values.correct_index == index | string }}>
        <span><span class="visually-hidden">{{ t("fields.choice", number=index + 1) }}: </span>{{ t("preview.correct") }}</span>
      </label>
      {{ forms.merged_field(state, "choice_notes.%d" % index, t("fields.choice_note", number=index + 1), lang="ja") }}
    </div>
    {% endfor %}
    {% for name in ["choices", "correct_index"] %}{{ forms.error_message(name, state.errors.get(name)) }}{% endfor %}
    {{ forms.concurrent_change(state, "correct_index", [
      ("0", t("fields.correct_choice", number=1)), ("1", t("fields.correct_choice", number=2)), ("2", t("fields.correct_choice", number=3)),
    ]) }}
  </fieldset>
  {{ field("translation_ja", rows=2, lang="ja") }}
</section>

<section class="card stack">
  <h2>{{ t("question.groups.explanation") }}</h2>
  {{ field("grammar_point", hint=t("hints.grammar_point"), lang="ja") }}
  {{ field("explanation", rows=6, hint=t("hints.explanation"), lang="ja") }}
</section>

<section class="card stack">
  <h2>{{ t("question.groups.publication") }}</h2>
  <div class="field-pair">
    {% if is_released %}
      {{ field("section_id", options=daily_options if question.kind == "daily" else section_options) }}
      <input type="hidden" name="status" value="{{ question.status }}">
    {% else %}
      {{ field("section_id", options=[("", t("question.choose_section"))] + daily_options + section_options) }}
      {{ field("status", options=[("published", t("status.published")), ("draft", t("status.draft"))], hint=t("hints.status")) }}
    {% endif %}
    <div class="daily-only">
      {{ field("publish_date", type="date", readonly="" if is_date_frozen else none, hint=t("schedule.frozen" if is_date_frozen else "hints.publish_date")) }}
    </div>
  </div>
  {{ forms.concurrent_change(state, "status", [("published", t("status.published")), ("archived", t("status.archived"))]) if is_released }}
  {{ field("source", hint=t("hints.source"), lang="ja") }}
  {{ field("id", hint=t("hints.id")) if not question }}
</section>

<div class="card save-bar row spread">
  <p class="note grow">{{ t("question.save_hint") }}</p>
  <button class="button primary">{{ t("question.save") }}</button>
</div>
{% endcall %}
