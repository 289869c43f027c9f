{% extends "layout.html" %} {% block content %}
<p>Ciao {{ user.display_name }},</p>
<p>la tua licenza di Caposaldo è valida fino al {{ licence_last_day.strftime("%d/%m/%Y") }}.</p>
<p>Sincronizza il tuo lavoro entro quel giorno: dopo, i dati restano sul telefono ma non puoi modificarli né inviarli.</p>
<p>Per il rinnovo contatta l'amministratore di {{ organization.name }}.</p>
{% endblock %}
