{% extends "drive/layout.html" %}

{% block style %}
  main { max-width: 400px; }
  form { display: grid; gap: 8px; }
  .account, #typed-account { padding: 10px 16px; min-height: 52px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
  .account { display: flex; align-items: center; gap: 12px; font-weight: 500; cursor: pointer; }
  .account input { margin-left: auto; width: 20px; height: 20px; accent-color: var(--accent); }
  .account:has(:checked) { border-color: var(--accent); }
  form:has(#typed-account:not(:placeholder-shown)) .account { border-color: var(--border); opacity: 0.5; }
  form .label { margin-top: 8px; }
  #typed-account { margin-bottom: 16px; }
  button { min-height: 52px; border-radius: 12px; font-weight: 600; }
  button[value="allow"] { background: #4f46e5; color: #ffffff; }
{% endblock %}

{% block content %}
<p class="label">Fake {{ product_name }} · development only</p>
<h1>Rakurs asks for access to your {{ product_name }}</h1>
<p class="secondary">It will see your account name, your free space and only the files that it creates.</p>
<form method="post">
  <p class="label">Account</p>
  {% for name in account_names %}
  <label class="account">
    <span class="avatar" aria-hidden="true">{{ name[..1] }}</span>{{ name }}
    <input type="radio" name="selected_account" value="{{ name }}" {% if loop.first %}checked{% endif %}>
  </label>
  {% endfor %}
  <label class="label" for="typed-account">Another account</label>
  <input id="typed-account" name="typed_account" placeholder="Any name" maxlength="60" autocapitalize="none">
  <button name="decision" value="allow">Allow</button>
  {% if has_optional_scope %}
  <button name="decision" value="allowWithoutScope">Continue without Drive access</button>
  {% endif %}
  <button name="decision" value="deny">Deny</button>
</form>
{% endblock %}
