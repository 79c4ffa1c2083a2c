{# Unfold's script writes the file's name to the first text input within three ancestors. #}
<div><div><div>
  <input type="text" hidden disabled>
  <input type="file" name="{{ widget.name }}"{% include "django/forms/widgets/attrs.html" %}>
</div></div></div>
