import type { Bounds, MapSize, WmsLayer } from '@standbook/domain';
import { useTranslation } from 'react-i18next';

import { useWmsImage, type WmsResult } from '../../store';
import { buildGetMapUrl, type WmsProblem } from '../../wms';

/** Independent of the camera, so that all views of a layer share one request. */
const PROBE_BOUNDS: Bounds = [10, 50, 10.001, 50.001];
const PROBE_SIZE: MapSize = { width: 64, height: 64 };

/** The map reports no failed tile, so this requests one small image. A hidden layer is never requested. */
export function useWmsProbe(
  layer: WmsLayer,
  isVisible: boolean,
): Pick<WmsResult<string>, 'problem' | 'retry'> {
  return useWmsImage(
    isVisible ? buildGetMapUrl(layer, PROBE_BOUNDS, PROBE_SIZE) : null,
  );
}

interface WmsProblemText {
  title: string;
  message: string;
  /** One line, with the server's own words if it gave any. */
  summary: string;
}

export function useWmsProblemText(): (problem: WmsProblem) => WmsProblemText {
  const { t } = useTranslation('wms');

  return ({ kind, detail = '' }) => {
    const title = t(`problems.${kind}.title`, { detail });
    const message = t(`problems.${kind}.message`, { detail });
    const summary = kind === 'serviceException' ? message : title;
    return { title, message, summary };
  };
}
