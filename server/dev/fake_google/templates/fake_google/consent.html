{% extends "fake_google/base.html" %}
{% block heading %}Allow calendar access?{% endblock %}
{% block subheading %}No Google account is needed, and nothing leaves this computer.{% endblock %}
{% block content %}
  <p>Porchlight wants to see, create, change and delete events in your calendar.</p>
  <form method="post" class="stack">
    <label>
      Account
      <input name="account" type="email" value="dana@example.com" required>
    </label>
    <p class="muted">
      Each address has its own calendar, shown at
      <a href="{{ url_for('fake_google.viewer.show_calendars') }}">/dev/google</a>.
    </p>
    <button class="button" name="decision" value="allow">Allow</button>
    <button class="button secondary" name="decision" value="deny">Cancel</button>
  </form>
{% endblock %}
