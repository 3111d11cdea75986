<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Fake {{ product_name }}</title>
<style>
  :root {
    color-scheme: light dark;
    --page: light-dark(#f8f8fd, #0a0b14);
    --surface: light-dark(#ffffff, #111320);
    --control: light-dark(#e9e9f4, #1a1d2e);
    --border: light-dark(#e5e7eb, #23263f);
    --text: light-dark(#1a1b2e, #e2e8f0);
    --secondary: light-dark(#5b6472, #94a3b8);
    --accent: light-dark(#4f46e5, #818cf8);
    --tint: color-mix(in srgb, var(--accent) 12%, transparent);
  }
  * { box-sizing: border-box; margin: 0; }
  body { padding: 32px 16px; background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; }
  main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; margin: auto; }
  h1 { font-size: 26px; line-height: 1.25; }
  a { color: var(--accent); }
  button, input { font: inherit; color: inherit; }
  button { border: 0; background: var(--control); cursor: pointer; }
  button:hover { opacity: 0.85; }
  .label { color: var(--secondary); font-size: 12px; font-weight: 600; letter-spacing: 0.5px; text-transform: uppercase; }
  .secondary { color: var(--secondary); font-size: 14px; }
  .avatar { display: grid; place-items: center; width: 36px; height: 36px; border-radius: 50%; background: var(--tint); color: var(--accent); font-weight: 600; text-transform: uppercase; }
  {% block style %}{% endblock %}
</style>
</head>
<body>
<main>{% block content %}{% endblock %}</main>
</body>
</html>
