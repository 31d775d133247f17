// Enhancements of the console's forms. Every form also works without this file.

const PREVIEW_DELAY_MS = 250;

function guardUnsavedChanges(form) {
  form.addEventListener('input', () => {
    form.dataset.unsaved = 'true';
  });
  window.addEventListener('beforeunload', (event) => {
    if (form.dataset.unsaved === 'true' && form.ariaBusy !== 'true') event.preventDefault();
  });
}

function guardSubmission(form) {
  form.addEventListener('submit', (event) => {
    const { confirm: message } = form.dataset;
    if (form.ariaBusy === 'true' || (message && !window.confirm(message))) {
      event.preventDefault();
      return;
    }
    form.ariaBusy = 'true';
    event.submitter?.classList.add('is-pending');
  });

  const unlock = () => {
    form.ariaBusy = 'false';
    for (const element of form.elements) element.classList.remove('is-pending');
  };
  // The back button restores the page as it was left.
  window.addEventListener('pageshow', unlock);
  // An editor who stays to keep another form's changes cancels this submission with no event.
  window.addEventListener('beforeunload', () => {
    const unsavedForm = document.querySelector('form[data-unsaved="true"]');
    if (unsavedForm && unsavedForm !== form) unlock();
  });
}

function checkFileSize(input) {
  input.addEventListener('change', () => {
    const byteCount = [...input.files].reduce((total, file) => total + file.size, 0);
    const isTooLarge = byteCount > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '');
    input.reportValidity();
  });
}

function updatePreviewOnInput(preview) {
  const form = document.getElementById(preview.dataset.form);
  const failureNotice = document.getElementById('preview-failure');
  let timer;
  let controller;

  async function loadPreview() {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    try {
      const body = new FormData(form);
      const response = await fetch(preview.dataset.previewUrl, { method: 'POST', body, signal });
      if (response.ok) preview.innerHTML = await response.text();
      failureNotice.hidden = response.ok;
    } catch {
      failureNotice.hidden = signal.aborted;
    }
  }

  form.addEventListener('input', () => {
    clearTimeout(timer);
    timer = setTimeout(loadPreview, PREVIEW_DELAY_MS);
  });
}

document.querySelectorAll('form[data-unsaved]').forEach(guardUnsavedChanges);
document.querySelectorAll('form[method="post"]').forEach(guardSubmission);
document.querySelectorAll('input[data-max-bytes]').forEach(checkFileSize);
document.querySelectorAll('[data-preview-url]').forEach(updatePreviewOnInput);
document.querySelector('[aria-invalid="true"]')?.focus();
