import { z } from 'zod';

// Each schema has a Swift struct of the same name in targets/widget-common/Snapshot.swift.

export const widgetKindSchema = z.enum(['shopping', 'tasks', 'countdown', 'budget', 'smartHome']);

export const lightStatusSchema = z.enum(['on', 'off', 'notApplied', 'unreachable', 'tokenRejected', 'ipBanned']);

/** The result of switching a light outside the app. After a failure, `isOn` is the previous state. */
export const lightReportSchema = z.object({ isOn: z.boolean(), status: lightStatusSchema });

export const widgetActionSchema = z.object({ label: z.string(), link: z.string() });

export const widgetRowSchema = z.object({ text: z.string(), detail: z.string().nullable(), isWarning: z.boolean() });

export const widgetFigureSchema = z.object({
  value: z.string(),
  unit: z.string().nullable(),
  label: z.string(),
  caption: z.string().nullable(),
  /** From 0 to 1. */
  progress: z.number().nullable(),
  isWarning: z.boolean(),
});

export const widgetDeviceSchema = z.object({
  entityId: z.string(),
  domain: z.enum(['light', 'cover', 'scene']),
  name: z.string(),
  statusLabel: z.string(),
  isOn: z.boolean(),
  /** If false, a tap opens the app. */
  isSwitchable: z.boolean(),
});

/** Display-ready content. Exactly one of `message`, `figure`, `rows` and `devices` is non-empty. */
export const widgetContentSchema = z.object({
  title: z.string(),
  link: z.string(),
  badge: z.string().nullable(),
  action: widgetActionSchema.nullable(),
  message: z.string().nullable(),
  figure: widgetFigureSchema.nullable(),
  rows: z.array(widgetRowSchema),
  /** The number of columns that `rows` fill in a medium widget. */
  columnCount: z.int(),
  devices: z.array(widgetDeviceSchema),
});

/** `startsAt` is Unix time in milliseconds. An entry applies until the next one starts. */
export const widgetEntrySchema = z.object({ startsAt: z.number(), content: widgetContentSchema });

export const widgetSnapshotSchema = z.object({
  /** When the app was last active or last synced, in Unix milliseconds. */
  updatedAt: z.number(),
  timelines: z.record(widgetKindSchema, z.array(widgetEntrySchema)),
  /** The light of the control-centre toggle and the quick-settings tile. */
  favouriteLight: widgetDeviceSchema.nullable(),
  lightStatusLabels: z.record(lightStatusSchema, z.string()),
});

export type WidgetKind = z.infer<typeof widgetKindSchema>;
export type LightStatus = z.infer<typeof lightStatusSchema>;
export type LightReport = z.infer<typeof lightReportSchema>;
export type WidgetRow = z.infer<typeof widgetRowSchema>;
export type WidgetFigure = z.infer<typeof widgetFigureSchema>;
export type WidgetDevice = z.infer<typeof widgetDeviceSchema>;
export type WidgetContent = z.infer<typeof widgetContentSchema>;
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export const WIDGET_KINDS = widgetKindSchema.options;
