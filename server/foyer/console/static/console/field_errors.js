// Runs on `load`, because Django's own script scrolls a new row's form to its first field.
window.addEventListener('load', () => {
  const firstError = document.querySelector('.errorlist, fieldset .errornote');
  firstError?.scrollIntoView({ block: 'center' });
});
