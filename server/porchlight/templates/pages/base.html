<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#204036">
    <title>{% block title %}{{ self.heading() }} · {{ self.eyebrow() }}{% endblock %}</title>
    <link rel="icon" href="{{ url_for('static', filename='favicon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='base.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="hero">
      <div class="column">
        <p class="eyebrow">{% block eyebrow %}Porchlight{% endblock %}</p>
        <h1>{% block heading %}{% endblock %}</h1>
        <p class="subheading">{% block subheading %}{% endblock %}</p>
      </div>
    </header>
    <main class="column card">{% block content %}{% endblock %}</main>
    {% block footer %}{% endblock %}
  </body>
</html>
