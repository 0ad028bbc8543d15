import type { Position } from '@standbook/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, type LocationState } from '../../../components';
import { useServices, type LocationFix } from '../../../platform';
import { isFixUsable, recordWalkFix } from '../lib/walk';
import type { DraftControls } from './useDraft';

type GpsTask =
  | { kind: 'walk' }
  | { kind: 'position'; onPosition: (position: Position) => void };

export interface GpsInput {
  isAvailable: boolean;
  isWalking: boolean;
  isLocating: boolean;
  /** False while the running task has no usable fix. */
  hasSignal: boolean;
  startWalk: () => Promise<void>;
  /** Calls `onPosition` once, with the first usable fix. */
  requestPosition: (onPosition: (position: Position) => void) => Promise<void>;
  stopTask: () => void;
}

export function useGpsInput(
  locationState: LocationState,
  updateSketch: DraftControls['updateSketch'],
  onWalkPosition: (position: Position) => void,
): GpsInput {
  const { t } = useTranslation('drawing');
  const { location, keepAwake } = useServices();
  const [task, setTask] = useState<GpsTask | null>(null);
  const [hasSignal, setHasSignal] = useState(false);
  const unconfirmedPositionRef = useRef<Position | null>(null);

  const handleFix = useEffectEvent((fix: LocationFix) => {
    const isUsable = isFixUsable(fix, Date.now());
    setHasSignal(isUsable);
    if (!isUsable) return;
    if (task?.kind === 'position') {
      setTask(null);
      task.onPosition(fix.position);
      return;
    }
    updateSketch((sketch) => {
      const state = {
        sketch,
        unconfirmedPosition: unconfirmedPositionRef.current,
      };
      const next = recordWalkFix(state, fix, Date.now());
      unconfirmedPositionRef.current = next.unconfirmedPosition;
      return next.sketch;
    });
    onWalkPosition(fix.position);
  });

  const handleError = useEffectEvent(() => {
    setTask(null);
    showToast({ message: t('gps.unavailable'), tone: 'danger' });
  });

  useEffect(() => {
    if (!task) return;
    const releaseLock = keepAwake.acquireLock();
    const stopWatch = location.watchPosition({
      mode: 'walk',
      onFix: (fix) => handleFix(fix),
      onError: () => handleError(),
    });
    return () => {
      stopWatch();
      releaseLock();
    };
  }, [task, keepAwake, location]);

  function getUsablePosition(): Position | null {
    const { fix } = locationState;
    return fix && isFixUsable(fix, Date.now()) ? fix.position : null;
  }

  async function startTask(nextTask: GpsTask): Promise<void> {
    if ((await locationState.requestPermission()) !== 'precise') {
      showToast({
        message: t('gps.notAllowed'),
        tone: 'info',
        action: {
          label: t('gps.openSettings'),
          onPress: locationState.openSettings,
        },
      });
      return;
    }
    unconfirmedPositionRef.current = getUsablePosition();
    setHasSignal(unconfirmedPositionRef.current !== null);
    setTask(nextTask);
  }

  async function requestPosition(
    onPosition: (position: Position) => void,
  ): Promise<void> {
    const position = getUsablePosition();
    if (position) onPosition(position);
    else await startTask({ kind: 'position', onPosition });
  }

  return {
    isAvailable: locationState.permission !== 'denied',
    isWalking: task?.kind === 'walk',
    isLocating: task?.kind === 'position',
    hasSignal,
    startWalk: () => startTask({ kind: 'walk' }),
    requestPosition,
    stopTask: () => setTask(null),
  };
}
