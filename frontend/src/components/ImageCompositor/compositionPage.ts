import type { MapSize } from '@standbook/domain';

import { html } from '../../pdf';

export interface Composition {
  /** The lowest first. Data URIs, because an image of another origin would block reading the canvas. */
  images: { dataUri: string; opacity: number }[];
  size: MapSize;
  backgroundColor: string;
}

/** A page that flattens the images and posts the JPEG's data URI, or the reason for a failure. */
export function renderCompositionPage({
  images,
  size,
  backgroundColor,
}: Composition): string {
  return html`<!doctype html>
    <canvas
      width="${size.width}"
      height="${size.height}"
      data-background="${backgroundColor}"
    ></canvas>
    ${images.map(
      ({ dataUri, opacity }) =>
        html`<img src="${dataUri}" data-opacity="${opacity}" hidden />`,
    )}
    <script>
      function composeImages() {
        const canvas = document.querySelector('canvas');
        const context = canvas.getContext('2d');
        context.fillStyle = canvas.dataset.background;
        context.fillRect(0, 0, canvas.width, canvas.height);
        for (const image of document.images) {
          context.globalAlpha = Number(image.dataset.opacity);
          context.drawImage(image, 0, 0, canvas.width, canvas.height);
        }
        return canvas.toDataURL('image/jpeg', 0.85);
      }
      window.addEventListener('load', () => {
        try {
          window.ReactNativeWebView.postMessage(composeImages());
        } catch (error) {
          window.ReactNativeWebView.postMessage(String(error));
        }
      });
    </script>`.markup;
}
