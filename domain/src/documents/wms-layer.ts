import { z } from 'zod';
import {
  companyScopedShape,
  nameSchema,
  shortTextSchema,
} from './field-schemas';

export const opacitySchema = z.int().min(25).max(100);

export const WMS_VERSIONS = ['1.1.0', '1.1.1', '1.3.0'] as const;
export type WmsVersion = (typeof WMS_VERSIONS)[number];

export const wmsUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);

export const wmsLayerSchema = z.object({
  ...companyScopedShape,
  entity: z.literal('wmsLayer'),
  /** The service's address with its own query parameters, but none of WMS. */
  url: wmsUrlSchema,
  version: z.enum(WMS_VERSIONS).default('1.3.0'),
  layerName: shortTextSchema.min(1),
  title: nameSchema,
  /** Empty selects the server's default. */
  style: shortTextSchema.default(''),
  imageFormat: shortTextSchema.min(1).default('image/png'),
  attribution: shortTextSchema.default(''),
  /** The server draws nothing below this zoom level. */
  minZoom: z.number().min(0).default(0),
  /** Higher is drawn later. */
  stackIndex: z.int().min(0).default(0),
  /** Applies until a member shows or hides the layer on their device. */
  visible: z.boolean().default(true),
  opacity: opacitySchema.default(100),
});
