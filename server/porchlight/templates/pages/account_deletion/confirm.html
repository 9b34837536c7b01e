{% extends "pages/account_deletion/base.html" %}
{% from "pages/account_deletion/field.html" import render_field %}
{% block heading %}Delete your account?{% endblock %}
{% block subheading %}{{ user.email }}{% endblock %}
{% block content %}
  <form method="post">
    {% if user.member and user.member.is_owner %}
      <p>
        This also deletes <strong>{{ user.member.business.name }}</strong> and all its leads, messages
        and bookings. Your form stops working, and your staff lose access.
      </p>
      <p class="notice">If you pay for Pro, cancel it in the App Store or Google Play too.</p>
      {{ render_field("confirmation", "Type DELETE to confirm", error, autocomplete="off", autocapitalize="characters") }}
    {% elif user.member %}
      <p>
        You'll leave <strong>{{ user.member.business.name }}</strong> and your leads will go back to
        the owner.
      </p>
    {% endif %}
    <button class="button danger">Delete my account</button>
    <p class="muted">This can't be undone.</p>
  </form>
{% endblock %}
