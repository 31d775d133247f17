{% import "parts/ui.html" as ui with context %}

{# The sentence with its blank, or with `answer` in the blank. #}
{% macro sentence(text, answer=none) -%}
<span lang="en">
  {%- for part in text.split("___") -%}
    {%- if not loop.first and answer -%}
      <span class="answer">{{ answer }}</span>
    {%- elif not loop.first -%}
      <span class="blank" role="img" aria-label="blank"></span>
    {%- endif -%}
    {{- part -}}
  {%- endfor -%}
</span>
{%- endmacro %}

{% macro link(question, fragment="") -%}
<a class="title-link" href="/admin/questions/{{ question.id }}/edit{{ fragment }}">{{ sentence(question.sentence, question.choices[question.correct_index]) }}</a>
{%- endmacro %}

{% macro verdict_bubble(is_correct) -%}
<span class="bubble {{ 'filled' if is_correct }}">
  <svg viewBox="0 0 12 12" role="img" aria-label="{{ t('preview.correct' if is_correct else 'preview.wrong') }}">
    {% if is_correct %}<circle cx="6" cy="6" r="4.5"/>{% else %}<path d="m2 2 8 8m0-8-8 8"/>{% endif %}
  </svg>
</span>
{%- endmacro %}

{% macro status_chip(status) -%}
{{ ui.chip(t("status." ~ status), {"published": "success", "draft": "warning"}.get(status, "neutral")) }}
{%- endmacro %}

{% macro audio_chip(state) -%}
{{ ui.chip(t("audio.states." ~ state), {"missing": "warning", "stale": "danger"}.get(state, "neutral"), "volume-high" if state == "current" else "warning") }}
{%- endmacro %}

{% macro details(question) %}
<p class="note">
  {{ [question.id, question.grammar_point, question.source, page.format_date(question.publish_date, "long") if question.publish_date else none] | select | join(" · ") }}
</p>
{% endmacro %}
