{% extends "fake_google/base.html" %}
{% block heading %}Calendars{% endblock %}
{% block subheading %}The events that Porchlight has synced.{% endblock %}
{% block content %}
  {% for account in state.events_by_account %}
    <section class="stack">
      <h2>{{ account }}</h2>
      {% for event in state.list_events(account) | sort(attribute="start.dateTime") %}
        <p>
          <strong>{{ event.summary }}</strong><br>
          <span class="muted">{{ event.start.dateTime[:16] | replace("T", " ") }}–{{ event.end.dateTime[11:16] }}</span>
        </p>
      {% else %}
        <p class="muted">No events yet.</p>
      {% endfor %}
      {% if account in state.account_by_token.values() %}
        <form method="post" action="{{ url_for('.revoke_account_access') }}">
          <button class="button secondary" name="account" value="{{ account }}">Revoke Porchlight's access</button>
        </form>
      {% else %}
        <p class="muted">Porchlight has no access to this calendar.</p>
      {% endif %}
    </section>
  {% else %}
    <p>No calendar yet. In the app, open More, then Integrations, and connect one.</p>
  {% endfor %}
{% endblock %}
