{% extends "sbp/layout.html" %}
{% block title %}Чек об оплате{% endblock %}
{% block content %}
<header><h1>Чек об оплате <small lang="en">Payment receipt</small></h1></header>
<p class="notice">Не является фискальным документом <small lang="en">Test receipt, not a fiscal document</small></p>
<dl>
  <dt>Дата <small lang="en">Date</small></dt>
  <dd>{{ self::format_time(payment.updated_at) }}</dd>
  <dt>Продавец <small lang="en">Seller</small></dt>
  <dd>Ракурс <small>ИНН 0000000000 · УСН</small></dd>
  <dt>Покупатель <small lang="en">Buyer</small></dt>
  <dd>{{ payment.order.payer_name }} <small>{{ payment.order.payer_email }}</small></dd>
</dl>
<dl>
  <dt>Услуга <small lang="en">Service</small></dt>
  <dd>{{ payment.order.description }} <small>1 × {{ self::format_amount(payment) }}</small></dd>
  <dt>НДС <small lang="en">VAT</small></dt>
  <dd>Без НДС</dd>
  <dt class="total">Итого <small lang="en">Total</small></dt>
  <dd class="total">{{ self::format_amount(payment) }}</dd>
</dl>
<dl>
  <dt>Расчёт <small lang="en">Settlement</small></dt>
  <dd>Безналичный, СБП <small>Приход, полный расчёт</small></dd>
  <dt>Заказ № <small lang="en">Order</small></dt>
  <dd><code>{{ payment.order.order_id }}</code></dd>
  <dt>Операция СБП <small lang="en">SBP transaction</small></dt>
  <dd><code>{{ id }}</code></dd>
</dl>
{% endblock %}
