import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import type { Sketch } from '../../../store';
import type { SketchProblem } from '../lib/sketchProblem';
import { findGapEdges } from '../lib/walk';

interface SketchNoticeProps {
  sketch: Sketch;
  problem: SketchProblem | null;
}

export function SketchNotice({
  sketch,
  problem,
}: SketchNoticeProps): ReactElement | null {
  const { t } = useTranslation(['drawing', 'errors']);
  const gapCount = useMemo(() => findGapEdges(sketch).length, [sketch]);

  if (problem) {
    const helpTexts: Partial<Record<SketchProblem['code'], string>> = {
      GEOMETRY_SELF_INTERSECTS: t('problem.crossingHelp'),
      GEOMETRY_INVALID_RING: t('problem.invalidRingHelp'),
    };
    return (
      <Notice
        tone="danger"
        title={t(`errors:${problem.code}`)}
        message={helpTexts[problem.code]}
      />
    );
  }
  return gapCount > 0 ? (
    <Notice message={t('gps.gap', { count: gapCount })} />
  ) : null;
}
