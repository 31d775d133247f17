{% import "parts/ui.html" as ui with context %}

{# Further keyword arguments of these macros become attributes of the element. #}
{% macro form(action) %}
<form method="post" action="{{ action }}" {{ kwargs | xmlattr }}>
  <input type="hidden" name="csrf_token" value="{{ page.csrf_token }}">
  {{ caller() }}
</form>
{% endmacro %}

{% macro error_message(name, error) %}
{% if error %}
<p class="field-error" id="{{ name }}-error">{{ ui.icon("alert-circle") }}{{ error }}</p>
{% endif %}
{% endmacro %}

{# `options` makes a select, and `rows` a textarea. So does a line break, which an input drops. #}
{% macro field(name, label, value="", error=none, hint=none, options=none, rows=none) %}
{% set attributes = {
  "class": "input",
  "id": name,
  "name": name,
  "aria-invalid": "true" if error else none,
  "aria-describedby": [name ~ "-error" if error else none, name ~ "-hint" if hint else none] | select | join(" ") or none,
} | xmlattr ~ kwargs | xmlattr %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {% if options is not none %}
  <select {{ attributes }}>
    {% for option_value, option_label in options %}
    <option value="{{ option_value }}" {{ "selected" if option_value == value }}>{{ option_label }}</option>
    {% endfor %}
  </select>
  {% elif rows or "\n" in value %}
  <textarea {{ attributes }} rows="{{ rows or 2 }}">
{{ value }}</textarea>
  {% else %}
  <input {{ attributes }} value="{{ value }}">
  {% endif %}
  {{ error_message(name, error) }}
  {% if hint %}<p class="note" id="{{ name }}-hint">{{ hint }}</p>{% endif %}
  {{ caller() if caller is defined }}
</div>
{% endmacro %}

{% macro file_field(name, label, accept, max_bytes, hint, error=none) %}
{{ field(name, label, error=error, hint=hint, type="file", accept=accept, required="", **dict(kwargs, **{
  "data-max-bytes": max_bytes,
  "data-size-message": t("forms.too_large", megabytes=max_bytes // 2 ** 20),
})) }}
{% endmacro %}

{# The macros below show a FormState. #}
{% macro merged_form(action, state) %}
{% set fields = caller() %}
{% set has_problems = state.errors or state.concurrent_changes %}
{% call form(action, novalidate="", **dict(kwargs, **{"data-unsaved": "true" if has_problems else "false"})) %}
  <input type="hidden" name="base" value="{{ state.base | tojson | forceescape }}">
  {% if state.concurrent_changes %}
    {% call ui.notice("warning") %}<strong>{{ t("forms.conflict_title") }}</strong><p>{{ t("forms.conflict_message") }}</p>{% endcall %}
  {% elif state.errors %}
    {% call ui.notice("danger") %}{{ t("forms.not_saved", count=state.errors | length) }}{% endcall %}
  {% endif %}
  {{ fields }}
{% endcall %}
{% endmacro %}

{% macro concurrent_change(state, name, options=none) %}
{% if name in state.concurrent_changes %}
{% set value = state.concurrent_changes[name] %}
{% call ui.notice("warning") %}
  <strong>{{ t("forms.saved_by_other") }}</strong>
  <p class="multiline">{{ dict(options or []).get(value, value) or t("forms.empty_value") }}</p>
{% endcall %}
{% endif %}
{% endmacro %}

{% macro merged_field(state, name, label, options=none) %}
{% call field(name, label, state.values[name], state.errors.get(name), options=options, **kwargs) %}
  {{ concurrent_change(state, name, options) }}
{% endcall %}
{% endmacro %}
