{% extends "layout.html" %} {% block content %}
<p>Hello {{ user.display_name }},</p>
<p>{{ organization.name }} has given you access to Caposaldo, the app for field surveys and inspections.</p>
<p>Open the app, tap “Continue with Google” and choose the account {{ user.email }}.</p>
<p>Your licence is valid until {{ licence_last_day.strftime("%d %B %Y") }}.</p>
{% endblock %}
