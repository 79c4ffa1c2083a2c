// Keeps a list's row checkboxes, its two "select all" checkboxes and its action bar consistent.
const form = document.getElementById('changelist-form');
const rowCheckboxes = [...form.querySelectorAll('[name=_selected_action]')];
const pageCheckbox = form.querySelector('#select-page');
const allPagesCheckbox = form.querySelector('[name=select_across]');

function updateSelection({ target }) {
  if (target === pageCheckbox || target === allPagesCheckbox) {
    for (const checkbox of rowCheckboxes) checkbox.checked = target.checked;
  }
  const selectedCount = rowCheckboxes.filter((checkbox) => checkbox.checked).length;
  pageCheckbox.checked = selectedCount === rowCheckboxes.length;
  allPagesCheckbox.checked &&= pageCheckbox.checked;
  const countText = allPagesCheckbox.checked ? allPagesCheckbox.dataset.count : selectedCount;
  form.querySelector('#selection-count').textContent = `${countText} selected`;
  form.querySelector('[name=index]').disabled = !form.querySelector('[name=action]').value;
}

if (pageCheckbox) {
  form.addEventListener('change', updateSelection);
  // The Back button restores the checkboxes without a change event.
  window.addEventListener('pageshow', updateSelection);
}
