import ICAL from 'ical.js';
import { z } from 'zod';
import { yieldToEventLoop } from '../../../utils/scheduling';

/** A component whose content lines are unfolded but not yet parsed, so that one bad line cannot fail the file. */
export interface IcsComponent {
  name: string;
  linesByProperty: Map<string, string[]>;
  children: IcsComponent[];
}

export interface IcsProperty {
  /** By lower-case name. */
  parameters: Partial<Record<string, string | string[]>>;
  values: string[];
}

/** Rejects a whole file. The message is for the user. */
export class CalendarFileError extends Error {}

/** Rejects one event of a file. The message is for the user. */
export class InvalidEventError extends Error {}

/** Returns the `InvalidEventError` that `read` throws. */
export function tryRead<Value>(read: () => Value): Value | InvalidEventError {
  try {
    return read();
  } catch (error) {
    if (error instanceof InvalidEventError) return error;
    throw error;
  }
}

// Only text is decoded. ical.js would turn a date that lacks VALUE=DATE into an invalid date-time.
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  value: z.object({ text: z.unknown() }).parse(ICAL.design.icalendar.value),
};

// Producers leave names such as "(UTC+01:00) Amsterdam" and "GMT+05:30" unquoted, although they contain a colon.
const UNQUOTED_ZONE_NAME = /^([A-Z-]+;TZID=)(\([^)"]*\)[^:;"]*|(?:UTC|GMT)?[+-]\d\d?:\d\d(?=[:;]))/i;
/** ical.js rejects a parameter that has no value. */
const EMPTY_PARAMETER = /^([\w-]+);[\w-]*(?=[;:])/;

function createComponent(name: string): IcsComponent {
  return { name, linesByProperty: new Map(), children: [] };
}

function* unfoldLines(text: string): Generator<string> {
  let contentLine = '';
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    if (line.startsWith(' ') || line.startsWith('\t')) {
      contentLine += line.slice(1);
    } else {
      yield contentLine;
      contentLine = line;
    }
  }
  yield contentLine;
}

/** Returns the VCALENDAR components of `text`. */
export async function parseCalendars(text: string): Promise<IcsComponent[]> {
  const root = createComponent('');
  const ancestors: IcsComponent[] = [];
  let current = root;

  for (const line of unfoldLines(text)) {
    const content = line.trim();
    const name = /^[\w-]+(?=[;:])/.exec(content)?.[0].toUpperCase();
    if (name === 'BEGIN') {
      const child = createComponent(content.slice('BEGIN:'.length).toUpperCase());
      current.children.push(child);
      ancestors.push(current);
      current = child;
    } else if (name === 'END') {
      current = ancestors.pop() ?? root;
      await yieldToEventLoop();
    } else if (name) {
      const lines = current.linesByProperty.get(name) ?? [];
      lines.push(content);
      current.linesByProperty.set(name, lines);
    }
  }

  const calendars = getChildren(root, 'VCALENDAR');
  if (calendars.length === 0)
    throw new CalendarFileError('This isn’t a calendar file. Choose a file that ends in .ics.');
  if (ancestors.length > 0 || calendars.length < root.children.length) {
    throw new CalendarFileError('This calendar file is damaged: part of it is missing. Export it again.');
  }
  return calendars;
}

export function getChildren({ children }: IcsComponent, name: string): IcsComponent[] {
  return children.filter((child) => child.name === name);
}

function parseProperty(line: string, name: string): IcsProperty {
  try {
    const repairedLine = line.replace(EMPTY_PARAMETER, '$1').replace(UNQUOTED_ZONE_NAME, '$1"$2"');
    const [, parameters, , ...values] = ICAL.parse.property(repairedLine, DESIGN_SET) as [
      string,
      IcsProperty['parameters'],
      string,
      ...string[],
    ];
    return { parameters, values: values.map((value) => value.trim()).filter(Boolean) };
  } catch {
    throw new InvalidEventError(`Its ${name} line is damaged.`);
  }
}

/** Properties without a value are omitted. */
export function getProperties(component: IcsComponent, name: string): IcsProperty[] {
  const lines = component.linesByProperty.get(name) ?? [];
  return lines.map((line) => parseProperty(line, name)).filter(({ values }) => values.length > 0);
}

export function getText(component: IcsComponent, name: string): string | undefined {
  return getProperties(component, name)[0]?.values[0];
}
