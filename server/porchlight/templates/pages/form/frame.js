// Runs inside the embedded frame, and exchanges messages with static/embed.js in the parent page.
function reportHeight() {
  const height = Math.ceil(document.documentElement.getBoundingClientRect().height);
  window.parent.postMessage({ type: 'porchlight:resize', height }, '*');
}

window.addEventListener('message', ({ source, data }) => {
  if (source !== window.parent || data?.type !== 'porchlight:campaign') return;
  document.querySelector('.quote-form')?.setAttribute('action', `?${data.query}`);
  reportHeight();
});

new ResizeObserver(reportHeight).observe(document.documentElement);
window.parent.postMessage({ type: 'porchlight:ready' }, '*');

if (document.currentScript.dataset.requestMethod === 'POST') {
  window.parent.postMessage({ type: 'porchlight:scroll' }, '*');
}
