// A link to the same page would drop the fragment, which holds an invitation's code.
document.getElementById('reload-button')?.addEventListener('click', () => location.reload());
