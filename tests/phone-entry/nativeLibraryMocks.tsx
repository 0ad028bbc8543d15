import { createSqlJsDriver } from '@standbook/frontend/src/database/testing';
import type { SqlValue } from '@standbook/frontend/src/platform';
import { randomUUID } from 'node:crypto';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import { View, type ViewProps } from 'react-native';

const sqlite = createSqlJsDriver();

export const expoSqlite = {
  async openDatabaseAsync(name: string): Promise<object> {
    const connection = await sqlite.openDatabase(name);
    return {
      execAsync: (sql: string) => connection.executeScript(sql),
      closeAsync: () => connection.close(),
      prepareAsync: async (sql: string) => ({
        async executeForRawResultAsync(parameters: SqlValue[]) {
          const rows = await connection.executeStatement(sql, parameters);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      }),
    };
  },
};

export const expoCrypto = { randomUUID };

export const expoHaptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
};

const DENIED_PERMISSION = { status: 'denied', granted: false };

export const expoLocation = {
  Accuracy: { High: 4, BestForNavigation: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(async () => DENIED_PERMISSION),
  requestForegroundPermissionsAsync: jest.fn(async () => DENIED_PERMISSION),
};

export const expoNetwork = {
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
};

export const expoSecureStore = {
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => {}),
};

export const expoSplashScreen = {
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
};

const mapHandle = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getMapBoundaries: jest.fn(async () => ({
    southWest: { longitude: 10.998, latitude: 47.997 },
    northEast: { longitude: 11.003, latitude: 48.004 },
  })),
};

interface MapViewProps extends ViewProps {
  ref: Ref<object>;
  onMapReady: () => void;
}

function MapView({ ref, onMapReady, ...props }: MapViewProps): ReactElement {
  const reportReady = useEffectEvent(onMapReady);
  useImperativeHandle(ref, () => mapHandle);
  useEffect(() => reportReady(), []);
  return <View {...props} testID="google-map" />;
}

function Polygon(props: ViewProps): ReactElement {
  return <View {...props} testID="google-polygon" />;
}

export const reactNativeMaps = {
  __esModule: true,
  default: MapView,
  PROVIDER_GOOGLE: 'google',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon,
  Polyline: 'Polyline',
  WMSTile: 'WMSTile',
};
