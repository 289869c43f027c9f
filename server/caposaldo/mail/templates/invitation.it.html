{% extends "layout.html" %} {% block content %}
<p>Ciao {{ user.display_name }},</p>
<p>{{ organization.name }} ti ha dato accesso a Caposaldo, l'app per rilievi e ispezioni sul campo.</p>
<p>Apri l'app, tocca «Continua con Google» e scegli l'account {{ user.email }}.</p>
<p>La tua licenza è valida fino al {{ licence_last_day.strftime("%d/%m/%Y") }}.</p>
{% endblock %}
