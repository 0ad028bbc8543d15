import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MapLabel } from './mapView';

const HALO_OFFSETS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
] as const;

const styles = StyleSheet.create({
  text: { padding: 2, fontSize: 12, lineHeight: 16 },
  halo: { position: 'absolute', width: '100%', textShadowRadius: 1.5 },
});

/** React Native has no text stroke, so offset copies of the text form the halo. */
export function MapLabelText({ label }: { label: MapLabel }): ReactElement {
  const { text, color, haloColor, fontFamily } = label;
  return (
    <View aria-hidden>
      {HALO_OFFSETS.map(([left, top]) => (
        <Text
          key={`${left},${top}`}
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.text,
            styles.halo,
            {
              left,
              top,
              fontFamily,
              color: haloColor,
              textShadowColor: haloColor,
            },
          ]}
        >
          {text}
        </Text>
      ))}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { fontFamily, color }]}
      >
        {text}
      </Text>
    </View>
  );
}
