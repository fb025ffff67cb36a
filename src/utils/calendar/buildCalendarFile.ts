import { generateIcsCalendar, type IcsEvent } from 'ts-ics';
import { addDaysToDate, type IsoDate } from '../dates/isoDate';

/** Counted back from the midnight that starts the event: 09:00 on the day before. */
const ALARM_LEAD_HOUR_COUNT = 15;

interface AllDayEvent {
  /** Importing an id again updates the earlier event. */
  id: string;
  date: IsoDate;
  title: string;
  description: string;
}

function toIcsEvent({ id, date, title, description }: AllDayEvent, now: Date): IcsEvent {
  return {
    uid: `${id}@ch.senkli.app`,
    stamp: { date: now },
    // A calendar accepts an update only with a higher sequence number.
    sequence: Math.floor(now.getTime() / 60_000),
    // `YYYY-MM-DD` parses as UTC, in which the library writes dates. The end is exclusive.
    start: { type: 'DATE', date: new Date(date) },
    end: { type: 'DATE', date: new Date(addDaysToDate(date, 1)) },
    summary: title,
    description,
    timeTransparent: 'TRANSPARENT',
    alarms: [
      {
        action: 'DISPLAY',
        // The library does not escape this field, so it holds no user text.
        description: 'Senkli',
        trigger: { type: 'relative', value: { before: true, hours: ALARM_LEAD_HOUR_COUNT } },
      },
    ],
  };
}

/** Returns an iCalendar file (RFC 5545). */
export function buildCalendarFile(events: AllDayEvent[], now: Date): string {
  return generateIcsCalendar({
    version: '2.0',
    prodId: '-//Senkli//Senkli//EN',
    method: 'PUBLISH',
    events: events.map((event) => toIcsEvent(event, now)),
  });
}
