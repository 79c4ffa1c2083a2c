<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Nothing was saved</title>
  </head>
  <body style="max-width: 480px; margin: 64px auto; padding: 0 16px; font: 16px/1.5 system-ui, sans-serif;">
    <h1>Nothing was saved</h1>
    <p>Since you opened that page, you have signed in again or switched organisation, or your browser blocks cookies. Go back to copy what you typed, then reload the page.</p>
    <p><a href="{% url 'admin:index' %}">Go to Today</a></p>
  </body>
</html>
