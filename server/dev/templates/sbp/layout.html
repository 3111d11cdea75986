<!doctype html>
<html lang="ru">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>{% block title %}{% endblock %}</title>
  <style>
    * { box-sizing: border-box; margin: 0; }
    body { padding: 24px 16px; background: #f1f1f8; color: #1a1b2e; font: 15px/1.4 system-ui, sans-serif; }
    main { display: grid; gap: 16px; max-width: 440px; margin: auto; padding: 24px; border: 1px solid #e5e7eb; border-radius: 16px; background: #fff; }
    header, footer { text-align: center; }
    h1 { font-size: 20px; }
    small { display: block; font-size: 12px; font-weight: 400; }
    dt, header small, footer { color: #5b6472; }
    dl { display: grid; grid-template-columns: max-content 1fr; gap: 10px 16px; padding-top: 16px; border-top: 1px dashed #c9cbd8; }
    dd { text-align: right; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; }
    code { font-size: 13px; }
    form { display: grid; gap: 8px; }
    button { min-height: 56px; border: 0; border-radius: 12px; background: #e9e9f4; color: inherit; font: 600 16px/1.3 system-ui, sans-serif; cursor: pointer; }
    button.primary { background: #4f46e5; color: #fff; }
    button:active { opacity: 0.8; }
    .amount { font-size: 36px; font-weight: 700; text-align: center; }
    .total { color: inherit; font-size: 20px; font-weight: 700; }
    .notice { padding: 12px 16px; border-radius: 12px; background: #fef3c7; color: #92400e; font-weight: 600; text-align: center; }
    .notice.success { background: #d1fae5; color: #065f46; }
    .notice.error { background: #fee2e2; color: #991b1b; }
  </style>
  <main>{% block content %}{% endblock %}</main>
</html>
