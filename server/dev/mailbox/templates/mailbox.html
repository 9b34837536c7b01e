{% extends "pages/base.html" %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('.static', filename='mailbox.css') }}">
  <script type="module" src="{{ url_for('.static', filename='mailbox.js') }}"></script>
{% endblock %}

{% block eyebrow %}Porchlight development{% endblock %}
{% block heading %}Mailbox{% endblock %}
{% block subheading %}Every email that the server sends arrives here, and goes nowhere else.{% endblock %}

{% block content %}
  <nav aria-label="Emails">
    {% for email in emails %}
      <a href="{{ url_for('.show_mailbox', email=email.id) }}" aria-current="{{ (email.id == selected_email.id) | lower }}">
        <span class="muted">To {{ email.message["To"] }}</span>
        <strong>{{ email.message["Subject"] }}</strong>
        <span class="muted">{{ email.get_body("plain") | truncate(80) }}</span>
      </a>
    {% endfor %}
  </nav>

  {% if selected_email %}
    {% set message = selected_email.message %}
    <article>
      <header>
        <h2>{{ message["Subject"] }}</h2>
        <p class="muted">From {{ message["From"].addresses[0].display_name }} to {{ message["To"] }} · {{ message["Date"] }}</p>
      </header>
      <iframe
        title="Email"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="<base target='_blank'>{{ selected_email.get_body('html') }}"
      ></iframe>
      {% if message.get("Reply-To", "").startswith("reply+") %}
        <form method="post" enctype="multipart/form-data" action="{{ url_for('.send_reply', email_id=selected_email.id) }}">
          {% if "replied" in request.args %}
            <p role="status">Reply sent. It's in the app's Inbox.</p>
          {% endif %}
          <textarea name="text" rows="3" aria-label="Reply" placeholder="Reply as {{ message['To'] }}" required></textarea>
          <input type="file" name="files" aria-label="Attachments" multiple>
          <button class="button">Send reply</button>
        </form>
      {% endif %}
    </article>
  {% else %}
    <section>
      <h2>No emails yet</h2>
      <p><a href="/f/maple-cleaning" target="_blank">Send a quote request</a>, and two will arrive.</p>
    </section>
  {% endif %}
{% endblock %}
