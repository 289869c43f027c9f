{% extends "layout.html" %} {% block content %}
<p>Hello {{ user.display_name }},</p>
<p>Your Caposaldo licence is valid until {{ licence_last_day.strftime("%d %B %Y") }}.</p>
<p>Sync your work by that day. Afterwards your data stays on the phone, but you cannot edit or send it.</p>
<p>To renew the licence, contact the administrator at {{ organization.name }}.</p>
{% endblock %}
