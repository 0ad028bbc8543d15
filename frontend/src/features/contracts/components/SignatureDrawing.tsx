import { SIGNATURE_VIEW_BOX } from '@standbook/domain';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { SIGNATURE_STROKE_WIDTH } from '../lib/signaturePath';

/** Fills its parent, whose background must be the paper colour. */
export function SignatureDrawing({ path }: { path: string }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = SIGNATURE_VIEW_BOX;

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      {path !== '' && (
        <Path
          d={path}
          fill="none"
          stroke={colors.ink}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
