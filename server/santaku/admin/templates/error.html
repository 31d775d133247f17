{% extends "base.html" %}
{% import "parts/ui.html" as ui with context %}

{% block title %}{{ t("errors." ~ name ~ ".title") }}{% endblock %}

{% block body %}
<main class="centered-page">
  <div class="card empty-state">
    {{ ui.mascot("worried", 120) }}
    <h1>{{ self.title() }}</h1>
    <p class="muted">{{ t("errors." ~ name ~ ".message") }}</p>
    <a class="button primary" href="/admin/">{{ t("errors.sign_in" if name == "signed_out" else "errors.to_dashboard") }}</a>
  </div>
</main>
{% endblock %}
