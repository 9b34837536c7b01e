// The button stays enabled: submissionId makes a retry on a stalled connection safe.
const button = document.querySelector('.quote-form .button');
const idleLabel = button.textContent;

button.form.addEventListener('submit', () => (button.textContent = 'Sending…'));
window.addEventListener('pageshow', () => (button.textContent = idleLabel));
