<!doctype html>
<html lang="{{ user.language }}">
  <body style="font-family: sans-serif; line-height: 1.5; color: #1a1a1a">
    <h1 style="font-size: 20px; color: #0066d6">Caposaldo</h1>
    {% block content %}{% endblock %}
  </body>
</html>
