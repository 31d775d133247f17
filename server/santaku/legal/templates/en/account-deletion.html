{% extends "layout.html" %}
{% block content %}
<p class="summary"><strong>Deleting your account does not cancel your subscription.</strong> Cancel it in the App Store’s or Google Play’s subscription settings, or the store will keep charging you.</p>

<h2>In the app</h2>
<ol>
  <li>Open Santaku and go to Settings.</li>
  <li>Tap “Delete account” and confirm. The account is deleted at once.</li>
</ol>

<h2>Without the app</h2>
<p>Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a> from the address of your account and ask us to delete it. We confirm the request by replying to that address, then delete the account.</p>

<h2>What is deleted</h2>
<p>Your e-mail address, Apple and Google IDs, answers, progress, review list, problem reports, settings, push tokens, sessions and receipts. This cannot be undone. Backups keep a copy until they are replaced.</p>

<h2>Afterwards</h2>
<p>A subscription that is still running can be restored on a new account. If you signed in with Apple or Google, you can also remove Santaku from the connected apps in that account’s settings.</p>
{% endblock %}
