import { html, type Html } from '@standbook/domain';

const CIRCLE_PATH = 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0';

const ICON_PATHS = {
  check: 'M5 12.5 10 17.5 19 7',
  clock: `${CIRCLE_PATH}M12 7v5l3.5 2`,
  document:
    'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8l-5-5v5h5M9 13h6M9 17h4',
  download: 'M12 4v11M7.5 11l4.5 4.5 4.5-4.5M5 20h14',
  question: `${CIRCLE_PATH}M9.5 9.5a2.5 2.5 0 1 1 3.6 2.2c-.7.4-1.1 1-1.1 1.8M12 16.8v.1`,
  undo: 'M9 14 4 9l5-5M4 9h10.5a5.5 5.5 0 0 1 0 11H11',
};

export type IconName = keyof typeof ICON_PATHS;

export function renderIcon(name: IconName): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}
