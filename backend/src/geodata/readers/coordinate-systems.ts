import type { Bounds } from '@standbook/domain';

export const WGS_84_CODE = 4326;

/** The systems that forest data usually comes in, likeliest first, with their areas of use. */
export const COMMON_SYSTEMS: [code: number, name: string, area: Bounds][] = [
  [WGS_84_CODE, 'WGS 84', [-180, -90, 180, 90]],
  [25832, 'ETRS89 / UTM 32N', [5.5, 36, 15.1, 72]],
  [25833, 'ETRS89 / UTM 33N', [11, 36, 18.5, 72]],
  [4647, 'ETRS89 / UTM 32N (zE-N)', [5.5, 47, 15.1, 55.5]],
  [5650, 'ETRS89 / UTM 33N (zE-N)', [10.5, 47, 15.1, 55.5]],
  [31466, 'DHDN / Gauss-Krüger 2', [5.5, 49, 9.5, 54]],
  [31467, 'DHDN / Gauss-Krüger 3', [6.5, 47, 11.7, 55.5]],
  [31468, 'DHDN / Gauss-Krüger 4', [8.9, 47, 14.5, 55]],
  [31469, 'DHDN / Gauss-Krüger 5', [11.8, 48, 15.1, 55]],
  [2056, 'CH1903+ / LV95', [5.9, 45.8, 10.5, 47.9]],
  [21781, 'CH1903 / LV03', [5.9, 45.8, 10.5, 47.9]],
  [31287, 'MGI / Austria Lambert', [9.5, 46.3, 17.2, 49.1]],
  [31254, 'MGI / Austria GK West', [9.5, 46.7, 11.9, 47.7]],
  [31255, 'MGI / Austria GK Central', [11.8, 46.3, 14.9, 48.8]],
  [31256, 'MGI / Austria GK East', [14.8, 46.5, 17.2, 49.1]],
  [2180, 'ETRF2000-PL / CS92', [14.1, 49, 24.2, 55]],
  [5514, 'S-JTSK / Krovak East North', [12, 47.7, 22.6, 51.1]],
  [2154, 'RGF93 / Lambert-93', [-5.2, 41.3, 9.7, 51.2]],
  [27700, 'British National Grid', [-8.7, 49.8, 1.9, 61]],
  [25834, 'ETRS89 / UTM 34N', [17.5, 36, 24.5, 72]],
  [3035, 'ETRS89 / LAEA Europe', [-11, 35, 32, 72]],
  [3857, 'WGS 84 / Pseudo-Mercator', [-180, -85, 180, 85]],
];
