{% extends "sbp/layout.html" %}
{% block title %}Оплата через СБП{% endblock %}
{% block content %}
<header>
  <svg width="56" height="56" viewBox="0 0 56 56" aria-hidden="true">
    <rect width="56" height="56" rx="16" fill="#e9e8fc" />
    <path d="M31 12 17 31h9l-1 13 14-19h-9z" fill="#4f46e5" />
  </svg>
  <h1>Оплата через СБП <small lang="en">Faster Payments System</small></h1>
</header>
<p class="amount">{{ self::format_amount(payment) }}</p>
<dl>
  <dt>Получатель <small lang="en">Payee</small></dt>
  <dd>Ракурс</dd>
  <dt>Назначение <small lang="en">Purpose</small></dt>
  <dd>{{ payment.order.description }}</dd>
  <dt>Плательщик <small lang="en">Payer</small></dt>
  <dd>{{ payment.order.payer_name }}</dd>
  <dt>Оплатить до <small lang="en">Pay by</small></dt>
  <dd>{{ self::format_time(payment.order.expires_at) }}</dd>
</dl>
{% match payment.get_status() %}
{% when PaymentStatus::Pending %}
<form method="post">
  <button name="status" value="paid" class="primary">Оплатить <small lang="en">Pay</small></button>
  <button name="status" value="failed">Отклонить <small lang="en">Decline</small></button>
</form>
{% when PaymentStatus::Paid %}
<p class="notice success">Оплачено. Вернитесь в приложение. <small lang="en">Paid. Return to the app.</small></p>
{% when PaymentStatus::Failed %}
<p class="notice error">Платёж отклонён. <small lang="en">The payment was declined.</small></p>
{% when PaymentStatus::Expired %}
<p class="notice">Время на оплату истекло. <small lang="en">This link has expired.</small></p>
{% endmatch %}
<footer>Тестовый банк: деньги не списываются. <small lang="en">Test bank: no money is charged.</small></footer>
{% endblock %}
