{% extends "pages/account_deletion/base.html" %}
{% from "pages/account_deletion/field.html" import render_field %}
{% block heading %}Delete your account{% endblock %}
{% block subheading %}In the app, open More, then Settings, then Delete account. Or start here.{% endblock %}
{% block content %}
  <form method="post">
    {{ render_field("email", "The email you sign in with", error, type="email", autocomplete="email") }}
    <button class="button">Email me a link to confirm</button>
  </form>
  <section>
    <h2>What gets deleted</h2>
    <ul>
      <li>Your email address, password and Google Calendar connection, as soon as you confirm.</li>
      <li>
        If you own a business: the business too, with its form, leads, messages, photos and bookings.
        Your staff lose access.
      </li>
    </ul>
  </section>
  <section>
    <h2>What stays</h2>
    <ul>
      <li>If you're staff: the business's leads, messages and bookings, with your name on your work.</li>
      <li>The name in your form's link, so that no other business can take over the link.</li>
      <li>Emails already delivered, and events already in Google Calendar.</li>
      <li>A Pro subscription, until you cancel it in the App Store or Google Play.</li>
    </ul>
  </section>
{% endblock %}
