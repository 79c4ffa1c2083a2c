{% extends "members/branded_page.html" %}

{% block introduction %}Open the app on your phone to accept your invitation.{% endblock %}

{% block button_url %}{{ app_url }}{% endblock %}

{% block footer %}
  <p>If nothing opens, install the app first, then come back to this page. You can also sign in with the e-mail address that the invitation was sent to.</p>
{% endblock %}

{% block script %}
  <script>
    const inviteCode = location.hash.slice(1);
    if (/^[A-Z0-9-]{1,32}$/.test(inviteCode)) {
      document.getElementById('invite-code').textContent = inviteCode;
      document.getElementById('open-app').href += `?invite=${inviteCode}`;
    } else {
      document.getElementById('code-section').hidden = true;
    }
  </script>
{% endblock %}
