import { html, LIMITS, type Html } from '@standbook/domain';
import { SIGNATURE_IMAGE_SIZE } from '../signature-image';
import type { PageTexts } from './page-texts';

function renderError(id: string, message: string): Html {
  return html`<p id="${id}" class="error" role="alert" hidden>${message}</p>`;
}

/** public/signing.js finds these elements by id. */
export function renderSignatureForm(
  texts: PageTexts['form'],
  buyer: { name: string; email: string },
): Html {
  return html`<form id="signature-form" class="card" novalidate>
    <h2>${texts.heading}</h2>
    <noscript><p class="error">${texts.scriptMissing}</p></noscript>
    <div class="field">
      <label for="signer-name">${texts.name}</label>
      <input
        id="signer-name"
        type="text"
        autocomplete="name"
        autocapitalize="words"
        maxlength="${LIMITS.nameLength}"
        aria-describedby="name-error"
        required
      />
      ${renderError('name-error', texts.nameMissing)}
    </div>
    <div class="field">
      <div class="field-header">
        <span id="pad-label">${texts.signature}</span>
        <button id="clear-button" class="text-button" type="button">
          ${texts.clear}
        </button>
      </div>
      <div class="pad">
        <canvas
          id="pad"
          role="img"
          tabindex="-1"
          aria-labelledby="pad-label"
          aria-describedby="pad-error"
          data-image-width="${SIGNATURE_IMAGE_SIZE.width}"
          data-image-height="${SIGNATURE_IMAGE_SIZE.height}"
        ></canvas>
        <span>${texts.padHint}</span>
      </div>
      ${renderError('pad-error', texts.signatureMissing)}
      <button id="use-name-button" class="text-button" type="button">
        ${texts.useName}
      </button>
    </div>
    <div class="field">
      <label class="checkbox">
        <input
          id="confirmation"
          type="checkbox"
          aria-describedby="confirmation-error"
          required
        />
        <span>${texts.confirm(buyer.name)}</span>
      </label>
      ${renderError('confirmation-error', texts.confirmMissing)}
    </div>
    ${renderError('submit-error', texts.submitFailed)}
    <button id="submit-button" class="button" type="submit">
      <span class="idle-label">${texts.submit}</span>
      <span class="busy-label">${texts.submitting}</span>
    </button>
    <p class="muted centered">${texts.note(buyer.email)}</p>
  </form>`;
}
