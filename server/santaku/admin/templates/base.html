<!doctype html>
<html lang="{{ page.locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} | Santaku {{ t("console.name") }}</title>
  <link rel="icon" href="/admin/static/images/mark.svg">
  {% for name in ["fonts", "tokens", "base", "layout", "controls", "components", "learner-preview", "calendar", "pages"] %}
  <link rel="stylesheet" href="/admin/static/styles/{{ name }}.css">
  {% endfor %}
  <script type="module" src="/admin/static/forms.js"></script>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
