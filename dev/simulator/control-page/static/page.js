const REFRESH_INTERVAL_MS = 1500;
const STATUS_DURATION_MS = 4000;

const requestStatus = document.querySelector('#request-status');
const markupBySection = new Map();
let statusTimer;

function showStatus(text, tone) {
  requestStatus.textContent = text;
  requestStatus.className = `badge ${tone}`;
  clearTimeout(statusTimer);
  statusTimer = setTimeout(() => requestStatus.replaceChildren(), STATUS_DURATION_MS);
}

function showError(error) {
  showStatus(error.message, 'danger');
}

async function fetchText(url, options) {
  const response = await fetch(url, options);
  const text = await response.text();
  if (!response.ok) throw new Error(text);
  return text;
}

async function refreshSection(section) {
  const markup = await fetchText(section.dataset.url);
  const isBeingEdited = section.querySelector('input:focus, select:focus, button:active');
  if (isBeingEdited || markup === markupBySection.get(section)) return;
  const openIds = [...section.querySelectorAll('details[open]')].map((details) => details.id);
  markupBySection.set(section, markup);
  section.innerHTML = markup;
  for (const details of section.querySelectorAll('details')) {
    details.open = openIds.includes(details.id);
  }
}

function refreshSections() {
  return Promise.all([...document.querySelectorAll('section')].map(refreshSection)).catch(
    showError,
  );
}

async function sendRequest({ method, url, body = {} }) {
  document.activeElement.blur();
  await fetchText(url, { method, body: JSON.stringify(body) }).then(
    () => showStatus('Done', 'good'),
    showError,
  );
  await refreshSections();
}

document.addEventListener('click', ({ target }) => {
  if (target.matches('button[data-request]')) sendRequest(JSON.parse(target.dataset.request));
});

document.addEventListener('change', ({ target }) => {
  if (target.matches('select')) sendRequest(JSON.parse(target.value));
});

document.addEventListener('submit', (event) => {
  event.preventDefault();
  const { request, bodyKey } = event.target.dataset;
  const entries = [...new FormData(event.target)].filter(([, value]) => value !== '');
  const values = Object.fromEntries(entries.map(([name, value]) => [name, Number(value)]));
  sendRequest({ ...JSON.parse(request), body: bodyKey ? { [bodyKey]: values } : values });
});

refreshSections();
setInterval(refreshSections, REFRESH_INTERVAL_MS);
