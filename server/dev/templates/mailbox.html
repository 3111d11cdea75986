<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Mailbox</title>
  <h1>Mailbox</h1>
  {% for mail in sent_mail.iter().rev() %}
  <h2>{{ mail.subject }}</h2>
  <p>To {{ mail.recipient }}</p>
  <pre>{{ mail.body }}</pre>
  {% else %}
  <p>No mail yet. Ask for a sign-in code in the app, then reload this page.</p>
  {% endfor %}
</html>
