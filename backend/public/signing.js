/* global document, fetch, getComputedStyle, location, window, AbortSignal, ResizeObserver */

const REQUEST_TIMEOUT_MS = 30_000;
const TYPED_NAME_FONT = 'italic 500 130px Manrope';

/** @type {typeof import('signature_pad').default} */
const SignaturePad = Reflect.get(window, 'SignaturePad');

/**
 * @template {HTMLElement} T
 * @param {string} id
 * @returns {T}
 */
function getElement(id) {
  return /** @type {T} */ (document.getElementById(id));
}

/** @type {HTMLInputElement} */
const nameInput = getElement('signer-name');
/** @type {HTMLInputElement} */
const confirmation = getElement('confirmation');
/** @type {HTMLButtonElement} */
const submitButton = getElement('submit-button');
/** @type {HTMLCanvasElement} */
const canvas = getElement('pad');

const inkColor = getComputedStyle(canvas).color;
const pad = new SignaturePad(canvas, {
  penColor: inkColor,
  minWidth: 1,
  maxWidth: 2.6,
});
let padWidth = 0;
let isTypedNameUsed = false;

/**
 * @param {HTMLElement} field Names its error message in `aria-describedby`.
 * @param {boolean} isValid
 */
function setValidity(field, isValid) {
  field.setAttribute('aria-invalid', String(!isValid));
  getElement(field.getAttribute('aria-describedby') ?? '').hidden = isValid;
}

/** Returns a canvas of the size that the server expects. */
function createImageCanvas() {
  const image = document.createElement('canvas');
  image.width = Number(canvas.dataset.imageWidth);
  image.height = Number(canvas.dataset.imageHeight);
  const context = /** @type {CanvasRenderingContext2D} */ (
    image.getContext('2d')
  );
  return { image, context };
}

function drawTypedName() {
  const { image, context } = createImageCanvas();
  context.font = TYPED_NAME_FONT;
  context.fillStyle = inkColor;
  context.textAlign = 'center';
  context.fillText(
    nameInput.value.trim(),
    image.width / 2,
    image.height * 0.7,
    image.width * 0.88,
  );
  pad.clear();
  canvas
    .getContext('2d')
    ?.drawImage(image, 0, 0, canvas.clientWidth, canvas.clientHeight);
}

function clearPad() {
  isTypedNameUsed = false;
  pad.clear();
}

/** Resizing erases a canvas, so turning the phone draws the strokes again to scale. */
function resizePad() {
  const scale = canvas.clientWidth / padWidth;
  const strokes = pad.toData().map((stroke) => ({
    ...stroke,
    points: stroke.points.map((point) => ({
      ...point,
      x: point.x * scale,
      y: point.y * scale,
    })),
  }));
  const pixelRatio = Math.max(window.devicePixelRatio, 2);
  padWidth = canvas.clientWidth;
  canvas.width = canvas.clientWidth * pixelRatio;
  canvas.height = canvas.clientHeight * pixelRatio;
  canvas.getContext('2d')?.scale(pixelRatio, pixelRatio);
  pad.fromData(strokes);
  if (isTypedNameUsed) drawTypedName();
}

function useTypedName() {
  if (nameInput.value.trim() === '') {
    setValidity(nameInput, false);
    nameInput.focus();
    return;
  }
  isTypedNameUsed = true;
  drawTypedName();
  setValidity(canvas, true);
}

/** Shows every error, and moves to the first. */
function validateForm() {
  const results = [
    { field: nameInput, isValid: nameInput.value.trim() !== '' },
    { field: canvas, isValid: isTypedNameUsed || pad.toData().length > 0 },
    { field: confirmation, isValid: confirmation.checked },
  ];
  results.forEach(({ field, isValid }) => setValidity(field, isValid));
  const firstInvalid = results.find(({ isValid }) => !isValid);
  firstInvalid?.field.focus();
  return !firstInvalid;
}

/** Resolves to the server's error code, or to null once the contract is signed. */
async function postSignature() {
  const { image, context } = createImageCanvas();
  context.drawImage(canvas, 0, 0, image.width, image.height);
  const response = await fetch(location.pathname, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      signerName: nameInput.value,
      isConfirmed: confirmation.checked,
      image: image.toDataURL('image/png').split(',')[1],
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return response.ok ? null : String((await response.json()).error.code);
}

/** @param {SubmitEvent} event */
async function submitForm(event) {
  event.preventDefault();
  if (!validateForm()) return;
  submitButton.disabled = true;
  getElement('submit-error').hidden = true;
  const errorCode = await postSignature().catch(() => 'NETWORK_ERROR');
  if (errorCode === null || errorCode === 'TOKEN_INVALID') {
    // The server's page says whether the link is now signed, expired or withdrawn.
    window.history.scrollRestoration = 'manual';
    window.history.replaceState(null, '', location.pathname + location.search);
    location.reload();
    return;
  }
  submitButton.disabled = false;
  if (errorCode === 'SIGNATURE_IMAGE_INVALID') {
    setValidity(canvas, false);
  } else {
    getElement('submit-error').hidden = false;
  }
}

new ResizeObserver(resizePad).observe(canvas);
pad.addEventListener('beginStroke', () => {
  if (isTypedNameUsed) clearPad();
  setValidity(canvas, true);
});
nameInput.addEventListener('input', () => {
  setValidity(nameInput, true);
  if (isTypedNameUsed) drawTypedName();
});
confirmation.addEventListener('change', () => setValidity(confirmation, true));
getElement('clear-button').addEventListener('click', clearPad);
getElement('use-name-button').addEventListener('click', useTypedName);
getElement('signature-form').addEventListener('submit', submitForm);
