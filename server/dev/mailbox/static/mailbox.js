const POLL_INTERVAL_MS = 2000;

/** Replaces only the list, so that a reply being typed is kept. */
async function refreshEmailList() {
  const html = await (await fetch(location.href)).text();
  const latestList = new DOMParser().parseFromString(html, 'text/html').querySelector('nav');
  const list = document.querySelector('nav');
  if (list.innerHTML === latestList.innerHTML) return;
  if (list.childElementCount === 0) location.reload();
  list.replaceChildren(...latestList.childNodes);
}

// Without an email in the URL, each refresh would select the newest one.
history.replaceState(null, '', document.querySelector('[aria-current="true"]')?.href);
setInterval(refreshEmailList, POLL_INTERVAL_MS);
