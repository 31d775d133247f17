{% extends "layout.html" %}
{% block content %}
<p class="summary">{{ operator_name }} (“we”) stores what Santaku needs to sign you in and keep your progress. We show no ads, do not track you across apps and do not sell your data.</p>

<h2>What we store, and why</h2>
<dl>
  <dt>Account</dt>
  <dd>Your e-mail address, the date you joined, your signed-in sessions and, if you use Apple or Google, the ID that they give us. Used to sign you in. We also keep a token from Apple, used only to disconnect Santaku when you delete your account. We do not store your name or a password.</dd>
  <dt>Study record</dt>
  <dd>Each answer with its time, the days you studied, and your review list. Used to show your progress and to schedule reviews. Editors see only totals across learners.</dd>
  <dt>Settings</dt>
  <dd>Your choices in Settings, your language and your time zone.</dd>
  <dt>Notifications</dt>
  <dd>Your device’s push token and platform, and the last few dates on which we notified you. Used to send at most one notification a day.</dd>
  <dt>Subscription</dt>
  <dd>The store’s receipt and transaction ID, the subscription’s status and whether you have had the trial. Used to unlock content. We never see your payment details.</dd>
  <dt>Problem reports</dt>
  <dd>The question, the reason and any comment that you send. Editors read them without your address.</dd>
  <dt>Protection of sign-in</dt>
  <dd>Sign-in codes, and counts of attempts per e-mail address and IP address. These are stored only as keyed hashes.</dd>
</dl>
<p>Your phone keeps your sign-in, your settings and subscription status, and any answers that are waiting to be sent.</p>

<h2>Diagnostics</h2>
<p>When the app fails, it may send Sentry a report with the error, the app version and the device model. Reports are not linked to you: they carry no account ID, installation ID or e-mail address. To find faults and abuse, our servers log requests and errors. These logs can hold an IP address, but no e-mail address, code or token.</p>

<h2>Who else handles data</h2>
<p>Our hosting and e-mail providers process data on our behalf. Apple and Google handle sign-in, purchases and the delivery of notifications when you use them, under their own policies. These companies and Sentry may process data outside Japan. We disclose nothing else unless the law requires it.</p>

<h2>How long we keep it</h2>
<p>Your account and study record stay until you <a href="/account-deletion?lang=en">delete your account</a>. A session and its push token are removed when you sign out, or after 180 days. Codes and counts of attempts are removed within about a day. Backups keep deleted data until they are replaced.</p>

<h2>Your choices</h2>
<p>You can switch notifications off and delete your account in Settings. To see or correct your data, or to stop its use, write to the address below. We publish any change to this policy here.</p>
{% endblock %}
