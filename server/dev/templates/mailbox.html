{% extends "drive/layout.html" %}
{% block style %}
  main { max-width: 560px; }
  article { display: grid; gap: 4px; padding: 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
  article h2 { font-size: 18px; }
  article p { white-space: pre-line; overflow-wrap: anywhere; }
{% endblock %}
{% block content %}
<h1>Fake {{ product_name }}</h1>
<p class="secondary">No mail leaves this computer. <a href="">Check for new mail</a></p>
{% for mail in sent_mail.iter().rev() %}
<article>
  <p class="secondary">To {{ mail.recipient }}</p>
  <h2>{{ mail.subject }}</h2>
  <p class="secondary">{{ mail.body }}</p>
</article>
{% else %}
<article>No mail yet. Ask for a sign-in code in the app.</article>
{% endfor %}
{% endblock %}
