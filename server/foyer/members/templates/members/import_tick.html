<label class="console-row import-choice">
  <span class="console-tick">
    <input type="checkbox" id="{{ option_name }}" name="{{ option_name }}" {% if is_checked %}checked{% endif %}>
    <span class="material-symbols-outlined" aria-hidden="true">check</span>
  </span>
  {{ label }}
</label>
