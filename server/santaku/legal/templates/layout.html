{% set text = {
  "ja": {
    "product": "三択英文法", "contact": "運営者・お問い合わせ",
    "other_lang": "en", "other_lang_name": "English",
    "pages": {"terms": "利用規約", "privacy": "プライバシーポリシー", "account-deletion": "アカウントの削除"},
  },
  "en": {
    "product": "Santaku", "contact": "Operator and contact",
    "other_lang": "ja", "other_lang_name": "日本語",
    "pages": {"terms": "Terms of Use", "privacy": "Privacy Policy", "account-deletion": "Delete your account"},
  },
}[lang] -%}
<!doctype html>
<html lang="{{ lang }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ text.pages[page] }} | {{ text.product }}</title>
  <style>{% include "tokens.css" %}{% include "styles.css" %}</style>
</head>
<body>
  <header>
    <div class="brand">
      <svg viewBox="8 8 82 80" width="36" height="36" aria-hidden="true">
        <g fill="none" stroke="currentColor" stroke-width="5">
          <rect x="14.5" y="40.5" width="16" height="33" rx="8"/>
          <rect x="39.5" y="32.5" width="16" height="33" rx="8"/>
        </g>
        <rect x="62" y="20" width="22" height="40" rx="11" fill="var(--accent)"/>
      </svg>
      <span>{{ text.product }}</span>
      <a href="?lang={{ text.other_lang }}" lang="{{ text.other_lang }}">{{ text.other_lang_name }}</a>
    </div>
    <h1>{{ text.pages[page] }}</h1>
  </header>
  <main>
    {% block content %}{% endblock %}
    <h2>{{ text.contact }}</h2>
    <p>{{ operator_name }}<br><a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
  </main>
  <nav>
    {% for name, title in text.pages.items() if name != page %}
    <a href="/{{ name }}?lang={{ lang }}">{{ title }}</a>
    {% endfor %}
  </nav>
</body>
</html>
