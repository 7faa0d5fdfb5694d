import { getMonth } from '../../../utils/dates';
import type { Formats } from '../../../utils/formats';
import { isPast, type Countdown } from './countdowns';

interface CountdownSection {
  title: string;
  items: Countdown[];
}

/** Keeps the order of `countdowns`. All past days share one section. */
export function groupCountdownsByMonth(countdowns: readonly Countdown[], formats: Formats): CountdownSection[] {
  const sections = new Map<string, CountdownSection>();
  for (const countdown of countdowns) {
    const key = isPast(countdown) ? 'past' : getMonth(countdown.date);
    const section = sections.get(key) ?? { title: isPast(countdown) ? 'Past' : formats.month(key), items: [] };
    section.items.push(countdown);
    sections.set(key, section);
  }
  return [...sections.values()];
}
