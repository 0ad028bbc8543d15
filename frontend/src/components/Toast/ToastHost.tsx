import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ToastOptions } from './showToast';
import { createStyles } from './Toast.styles';
import { useIsMotionReduced } from './useIsMotionReduced';

/** Clears the header and the map's top bar, so that their buttons stay reachable. */
const HEADER_CLEARANCE = 76;

/** The library slides and fades whatever the system's setting. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TONE_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
} as const;

function ToastMessage({
  message,
  tone = 'success',
  action,
}: ToastOptions): ReactElement {
  const styles = useStyles(createStyles);
  const isDanger = tone === 'danger';
  const color = isDanger ? 'onDanger' : 'onInverseSurface';
  const accentColor = isDanger ? 'onDanger' : 'inversePrimary';

  return (
    <View role="status" style={[styles.toast, isDanger && styles.danger]}>
      <Icon name={TONE_ICONS[tone]} color={accentColor} />
      <Text variant="bodyStrong" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color={accentColor}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where screen readers would still find it.
  message: ({ props, isVisible }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      type="message"
      position="top"
      topOffset={insets.top + HEADER_CLEARANCE}
    />
  );
}
