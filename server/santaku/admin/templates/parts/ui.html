{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/admin/static/images/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro mascot(face, height=92) -%}
<img src="/admin/static/images/mascot-{{ face }}.svg" alt="" height="{{ height }}">
{%- endmacro %}

{% macro chip(label, tone="neutral", icon_name=none) -%}
<span class="chip {{ tone }}">{{ icon(icon_name) if icon_name }}{{ label }}</span>
{%- endmacro %}

{% macro notice(tone) %}
<div class="notice {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon({"danger": "alert-circle", "warning": "warning"}.get(tone, "information-circle")) }}
  <div class="grow">{{ caller() }}</div>
</div>
{% endmacro %}

{% macro empty_state(key, face="sleep") %}
<div class="empty-state">
  {{ mascot(face) }}
  <h2>{{ t(key ~ ".title") }}</h2>
  <p class="muted">{{ t(key ~ ".message") }}</p>
  {{ caller() if caller is defined }}
</div>
{% endmacro %}

{% macro back_link(url, label) %}
<a class="back-link" href="{{ url }}">{{ icon("chevron-back") }}{{ label }}</a>
{% endmacro %}

{# The result of a POST has no address of its own, so the link goes to `fallback_url`. #}
{% macro language_link(class, fallback_url) %}
{% set other = "en" if page.locale == "ja" else "ja" %}
{% set url = page.build_url(lang=other) if page.request.method == "GET" else fallback_url ~ "?lang=" ~ other %}
<a class="{{ class }}" href="{{ url }}" lang="{{ other }}">{{ icon("language") }}{{ t("console.other_language") }}</a>
{% endmacro %}

{% macro pagination(results) %}
{% if results.page_count > 1 %}
<nav class="row pagination" aria-label="{{ t('paging.label') }}">
  {% if results.number > 1 %}
  <a class="button tonal" rel="prev" href="{{ page.build_url(page=results.number - 1) }}">{{ icon("chevron-back") }}{{ t("paging.previous") }}</a>
  {% endif %}
  <span class="muted">{{ t("paging.position", number=results.number, page_count=results.page_count) }}</span>
  {% if results.number < results.page_count %}
  <a class="button tonal" rel="next" href="{{ page.build_url(page=results.number + 1) }}">{{ t("paging.next") }}{{ icon("chevron-forward") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}
