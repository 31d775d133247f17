{% import "parts/ui.html" as ui with context %}

{% macro summary(report) %}
<div class="stack tight grow">
  <p class="row">
    {{ ui.chip(t("reports.categories." ~ report.category), "warning") }}
    <span class="note">{{ report.question_id }} · {{ page.format_date(report.created_at | jst_date, "long") }}</span>
  </p>
  <a class="title-link" href="/admin/questions/{{ report.question_id }}/edit" lang="en">{{ report.full_sentence }}</a>
  {% if report.comment %}<p class="multiline">{{ report.comment }}</p>{% endif %}
</div>
{% endmacro %}
