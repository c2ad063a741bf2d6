/* eslint-env browser */

const REFRESH_INTERVAL_MS = 1500;
const MAX_ENTRY_COUNT = 50;

const entryFormatters = {
  logins: ({name, description, credential, url}) => ({
    title: credential,
    text: `${name}: ${description}`,
    url,
  }),
  mail: ({to, subject, text}) => ({title: subject, text: `To ${to}\n${text}`}),
  push: ({userId, kind, payload}) => ({
    title: kind,
    text: `To ${userId}\n${JSON.stringify(payload)}`,
  }),
};

async function fetchJson(path) {
  return (await fetch(path)).json();
}

function createEntry({title, text, url}) {
  const heading = Object.assign(
    document.createElement('a'),
    {textContent: title},
    url && {href: url, target: '_blank'},
  );
  const entry = document.createElement('li');
  entry.append(heading, text);
  return entry;
}

async function refreshPage() {
  for (const [name, formatEntry] of Object.entries(entryFormatters)) {
    const {data} = await fetchJson(name);
    const entries = (name === 'push' ? data.reverse() : data)
      .slice(0, MAX_ENTRY_COUNT)
      .map(formatEntry)
      .map(createEntry);
    const list = document.getElementById(name);
    // Replacing unchanged entries would clear the text selection.
    if (list.textContent !== entries.map(entry => entry.textContent).join('')) {
      list.replaceChildren(...entries);
    }
  }
  document.getElementById('now').textContent = new Date(
    (await fetchJson('clock')).now,
  ).toLocaleString();
}

async function setClock(now) {
  await fetch('clock', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({now}),
  });
  await refreshPage();
}

document.getElementById('clock').addEventListener('submit', event => {
  event.preventDefault();
  setClock(new Date(event.target.elements.now.value));
});
document
  .getElementById('reset')
  .addEventListener('click', () => setClock(new Date()));
for (const button of document.querySelectorAll('[data-minutes]')) {
  button.addEventListener('click', async () => {
    const {now} = await fetchJson('clock');
    await setClock(new Date(Date.parse(now) + button.dataset.minutes * 60_000));
  });
}

refreshPage();
setInterval(refreshPage, REFRESH_INTERVAL_MS);
