/* eslint-env browser */

const BUNDLE_URL = '/dev/browser/index.bundle?platform=web&dev=true';
// eslint-disable-next-line no-control-regex -- Metro colours its code frames for a terminal.
const ANSI_COLOR_PATTERN = /\u001b\[[\d;]*m/g;

function showError(message) {
  document.getElementById('loader-title').textContent =
    'The preview did not load';
  document.getElementById('loader-hint').textContent =
    'Fix the error below, then reload this page.';
  document.getElementById('loader-progress').hidden = true;
  const errorElement = document.getElementById('loader-error');
  errorElement.textContent = message.replace(ANSI_COLOR_PATTERN, '');
  errorElement.hidden = false;
}

/** A script element does not expose the body of a failed response, so this requests it again. */
async function fetchBuildError() {
  const response = await fetch(BUNDLE_URL);
  const { message } = await response.json();
  return new Error(message);
}

function runBundle() {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = BUNDLE_URL;
    script.onload = resolve;
    script.onerror = () => fetchBuildError().then(reject, reject);
    window.addEventListener('error', reject, { once: true });
    document.body.append(script);
  });
}

async function loadPreview() {
  // Text measured in a fallback font would move after the first frame.
  await Promise.all([...document.fonts].map(font => font.load()));
  await runBundle();
  document.getElementById('loader').remove();
}

loadPreview().catch(error => showError(error.message));
