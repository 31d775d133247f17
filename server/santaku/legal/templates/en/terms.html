{% extends "layout.html" %}
{% block content %}
<p class="summary">These terms apply between you and {{ operator_name }} (“we”) when you use Santaku. If you are a minor, ask a parent or guardian before you sign up or subscribe.</p>

<h2>Your account</h2>
<p>You sign in with an e-mail address, Apple or Google. An account is for one person, so keep your sign-in codes to yourself. Santaku needs a data connection, at your own cost. You can <a href="/account-deletion?lang=en">delete your account</a> at any time.</p>

<h2>Free content and the subscription</h2>
<ul>
  <li>Chapter 1 and today’s question are free. The other chapters, past daily questions and Review need a subscription.</li>
  <li>The subscription is monthly. The App Store or Google Play charges the price that is shown before you buy, and renews it automatically until you cancel.</li>
  <li>Each account can have one 3-day free trial, if your store account is eligible too. It turns into a paid subscription unless you cancel. To be sure of paying nothing, cancel at least 24 hours before it ends.</li>
  <li>You cancel in the store’s subscription settings and keep access until the period ends. Deleting the app or your account does not cancel it.</li>
  <li>Refunds follow the store’s rules. A subscription unlocks one Santaku account at a time.</li>
</ul>

<h2>The questions</h2>
<p>Questions, explanations and audio are for your own study. The questions that come with Santaku are originals written by an AI model, and their audio is synthesised speech. A question from a real exam states its source. If you find a mistake, you can report it from the explanation. We do not guarantee any exam result.</p>

<h2>What is not allowed</h2>
<ul>
  <li>Redistributing, selling or automatically collecting the content.</li>
  <li>Using someone else’s account, or getting around the subscription.</li>
  <li>Disrupting the service or using it unlawfully.</li>
</ul>
<p>We may suspend or close an account that does these things.</p>

<h2>Changes and liability</h2>
<p>We may change the content, pause the service for maintenance, or change these terms. We publish changed terms here before they apply. Except for our intent or gross negligence, our liability is limited to the fees that you paid in the previous 12 months. This does not limit your rights under consumer law. These terms are governed by the law of Japan.</p>
{% endblock %}
