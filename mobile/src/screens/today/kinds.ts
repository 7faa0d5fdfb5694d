import { z } from 'zod';
import { defineKind } from '../../services/store/kind';

const layoutSchema = z.object({
  /** In display order. It may name areas that only a newer app has, and may omit any. */
  cards: z.array(z.looseObject({ areaId: z.string(), isVisible: z.boolean() })).default([]),
  isChecklistDismissed: z.boolean().default(false),
});

export const dashboardLayoutKind = defineKind({
  name: 'dashboardLayout',
  version: 1,
  schema: layoutSchema,
  isPrivate: true,
});

export type DashboardLayout = z.output<typeof layoutSchema>;
export type CardSetting = DashboardLayout['cards'][number];

export const DEFAULT_LAYOUT: DashboardLayout = layoutSchema.parse({});
