{% extends "drive/layout.html" %}

{% block style %}
  main { max-width: 1120px; }
  section { display: grid; gap: 12px; padding: 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
  h2 { margin-right: auto; font-size: 22px; }
  h3 { padding-top: 16px; border-top: 1px solid var(--border); font-size: 16px; overflow-wrap: anywhere; }
  button { padding: 6px 14px; border-radius: 999px; font-size: 14px; }
  button[aria-pressed="true"] { background: #b91c1c; color: #ffffff; }
  img { display: block; width: 100%; aspect-ratio: 4 / 3; margin-bottom: 4px; border-radius: 8px; background: var(--control); object-fit: cover; }
  figcaption, figcaption .secondary { font-size: 12px; overflow-wrap: anywhere; }
  .row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
  .files { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(220px, 40%), 1fr)); gap: 12px; }
{% endblock %}

{% block content %}
<p class="label">Development only · <a href="/yandex">Yandex Disk</a> · <a href="/google">Google Drive</a></p>
<h1>Fake {{ product_name }}</h1>
{% if !path_filter.is_empty() %}
<p class="secondary">Showing {{ path_filter }} · <a href="{{ page_path }}">Show all files</a></p>
{% endif %}
{% for account in accounts %}
{% let control_path = "{}/control/accounts/{}"|format(page_path, account.name|urlencode_strict) %}
<section data-control-path="{{ control_path }}">
  <div class="row">
    <h2>{{ account.name }}</h2>
    {% if account.is_paused %}
    <button data-action="resume" aria-pressed="true">Paused</button>
    {% else %}
    <button data-action="pause">Pause</button>
    {% endif %}
    <button data-action="expire-tokens">Expire tokens</button>
    <button data-action="revoke-tokens">Revoke tokens</button>
    <button>Clear faults</button>
  </div>
  <p class="label">Fail requests with</p>
  <div class="row">
    {% for option in account.fault_options %}
    <button data-fault="{{ option.request_body }}" aria-pressed="{{ option.is_active }}">{{ option.label }}</button>
    {% endfor %}
  </div>
  {% for (directory_path, files) in account.directories.iter().rev() %}
  <h3>{{ directory_path }} <span class="secondary">· {{ files.len() }} of 8</span></h3>
  <div class="files">
    {% for (name, file) in files %}
    {% let file_url = "{}/file?path={}"|format(control_path, file.path|urlencode_strict) %}
    <figure>
      <a href="{{ file_url }}"><img src="{{ file_url }}" alt="{{ name }}" loading="lazy"></a>
      <figcaption>
        {{ name }}
        <div class="secondary">{{ file.byte_count / 1000 }} KB{% if file.write_count > 1 %} · written {{ file.write_count }} times{% endif %}</div>
      </figcaption>
    </figure>
    {% endfor %}
  </div>
  {% else %}
  <p class="secondary">No files yet. Accept an inspection in the app, then reload this page.</p>
  {% endfor %}
</section>
{% else %}
<section><p class="secondary">No accounts yet. Link {{ product_name }} in the app, then reload this page.</p></section>
{% endfor %}
<script>
  for (const button of document.querySelectorAll('button')) {
    button.addEventListener('click', async () => {
      const { controlPath } = button.closest('section').dataset;
      const { action, fault } = button.dataset;
      if (action) {
        await fetch(`${controlPath}/${action}`, { method: 'POST' });
      } else {
        await fetch(`${controlPath}/faults`, { method: 'DELETE' });
        if (button.ariaPressed === 'false') {
          const headers = { 'Content-Type': 'application/json' };
          await fetch(`${controlPath}/faults`, { method: 'POST', headers, body: fault });
        }
      }
      location.reload();
    });
  }
</script>
{% endblock %}
