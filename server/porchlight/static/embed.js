// Runs in a business's own page. Fits each embedded form's height, and forwards the page's
// campaign parameters to it. The form submits without this script too.
(() => {
  const formOrigin = new URL(document.currentScript.src).origin;
  const CAMPAIGN_PARAMETER = /^utm_|clid$|braid$/;

  function listFrames() {
    return [...document.querySelectorAll(`iframe[src^="${formOrigin}/embed/"]`)];
  }

  function sendCampaign(frame) {
    const parameters = [...new URLSearchParams(window.location.search)];
    const campaign = parameters.filter(([name]) => CAMPAIGN_PARAMETER.test(name));
    const query = new URLSearchParams(campaign).toString();
    // A frame that is still loading, or is sandboxed, does not have formOrigin.
    frame.contentWindow.postMessage({ type: 'porchlight:campaign', query }, '*');
  }

  window.addEventListener('message', ({ source, data }) => {
    const frame = listFrames().find(({ contentWindow }) => contentWindow === source);
    if (!frame) return;
    if (data.type === 'porchlight:ready') sendCampaign(frame);
    if (data.type === 'porchlight:resize') frame.style.height = `${data.height}px`;
    if (data.type === 'porchlight:scroll' && frame.getBoundingClientRect().top < 0) {
      frame.scrollIntoView();
    }
  });

  // Covers the frames that were ready before this script loaded.
  listFrames().forEach(sendCampaign);
})();
