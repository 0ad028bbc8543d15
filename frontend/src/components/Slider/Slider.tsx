import NativeSlider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles, useTheme } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './Slider.styles';

interface SliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue: (value: number) => string;
  /** Called during the slide. */
  onChange?: (value: number) => void;
  onChangeEnd?: (value: number) => void;
}

export function Slider({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue,
  onChange,
  onChangeEnd,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [slidingValue, setSlidingValue] = useState<number | null>(null);

  return (
    <View>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" color="primary">
          {formatValue(slidingValue ?? value)}
        </Text>
      </View>
      <NativeSlider
        accessibilityLabel={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={slidingValue ?? value}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.primary}
        onValueChange={(nextValue) => {
          setSlidingValue(nextValue);
          onChange?.(nextValue);
        }}
        onSlidingComplete={(nextValue) => {
          setSlidingValue(null);
          onChangeEnd?.(nextValue);
        }}
        style={styles.slider}
      />
    </View>
  );
}
