{% extends "base.html" %}
{% import "parts/ui.html" as ui with context %}
{% import "parts/forms.html" as forms with context %}

{% block title %}{{ t("sign_in.code_title" if is_code_sent else "sign_in.title") }}{% endblock %}

{% block body %}
<main class="centered-page">
  <div class="stack">
    <div class="hero sign-in-hero">
      <p><span class="wordmark">Santaku</span>{{ t("console.name") }}</p>
      <div class="mascots">{{ ui.mascot("smile", 84) }}{{ ui.mascot("sleep", 96) }}{{ ui.mascot("open", 112) }}</div>
    </div>
    <div class="card stack">
      <h1>{{ self.title() }}</h1>
      {% if success_message %}{% call ui.notice("success") %}{{ success_message }}{% endcall %}{% endif %}
      {% call forms.form("/admin/sign-in/code" if is_code_sent else "/admin/sign-in", class="stack", novalidate="") %}
        <input type="hidden" name="next" value="{{ destination }}">
        {% if is_code_sent %}
          <p class="muted">{{ t("sign_in.code_sent", email=email) }}</p>
          <input type="hidden" name="email" value="{{ email }}">
          {{ forms.field("code", t("sign_in.code"), error=error, inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
          <button class="button primary">{{ t("sign_in.submit") }}</button>
          <div class="row spread">
            <button class="button plain" formaction="/admin/sign-in">{{ t("sign_in.resend") }}</button>
            <a class="button plain" href="/admin/sign-in?{{ {'next': destination} | urlencode }}">{{ t("sign_in.change_email") }}</a>
          </div>
        {% else %}
          <p class="muted">{{ t("sign_in.introduction") }}</p>
          {{ forms.field("email", t("sign_in.email"), email, error, type="email", autocomplete="email", autofocus="") }}
          <button class="button primary">{{ ui.icon("mail") }}{{ t("sign_in.send_code") }}</button>
        {% endif %}
      {% endcall %}
    </div>
    {{ ui.language_link("button plain", "/admin/sign-in") }}
  </div>
</main>
{% endblock %}
