import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import { minHeights } from '../../theme/metrics';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import type { RentCase } from '../../utils/case/caseSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { buildTimeline } from '../../utils/progress/timeline';
import type { TimelineEvent, TimelineEventKind } from '../../utils/progress/timelineEvent';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { TimelineMarker, type ConnectorKind, type MarkerKind } from './TimelineMarker';
import { useTimelineTexts } from './useTimelineTexts';

/** Fits a day and an abbreviated month on one line at a `fontScale` of 1. */
const DATE_WIDTH = 60;
const reminderKinds: TimelineEventKind[] = ['day30Reminder', 'day60Reminder'];
const problemKinds: TimelineEventKind[] = ['returned', 'failed', 'cancelled'];

function getYear(date: IsoDate): string {
  return date.slice(0, 4);
}

function getMarkerKind(event: TimelineEvent, isNext: boolean): MarkerKind {
  if (event.state === 'upcoming') return isNext ? 'next' : 'future';
  if (event.kind === 'newRent' || event.kind === 'hearing') return 'done';
  if (event.state === 'elapsed') return 'elapsed';
  return problemKinds.includes(event.kind) ? 'problem' : 'done';
}

function getConnectorKind(followingEvent: TimelineEvent | undefined): ConnectorKind {
  if (!followingEvent) return 'none';
  return followingEvent.state === 'upcoming' ? 'future' : 'past';
}

interface TimelineProps {
  rentCase: RentCase;
  today: IsoDate;
  onTrackLetter: (trackingNumber: string) => void;
}

export function Timeline({ rentCase, today, onTrackLetter }: TimelineProps) {
  const { t } = useTranslation();
  const getTexts = useTimelineTexts(rentCase);
  const events = buildTimeline(rentCase, today);
  const nextEvent = events.find(
    ({ kind, state }) => state === 'upcoming' && !reminderKinds.includes(kind),
  );
  return (
    <Card>
      <View role="list" aria-label={t('cases.timeline.label')}>
        {events.map((event, index) => (
          <TimelineRow
            key={index}
            event={event}
            {...getTexts(event)}
            isYearShown={getYear(event.date) !== getYear(events[index - 1]?.date ?? today)}
            marker={getMarkerKind(event, event === nextEvent)}
            connector={getConnectorKind(events[index + 1])}
            onTrackLetter={onTrackLetter}
          />
        ))}
      </View>
    </Card>
  );
}

interface TimelineRowProps extends Pick<TimelineProps, 'onTrackLetter'> {
  isYearShown: boolean;
  event: TimelineEvent;
  title: string;
  caption?: string;
  marker: MarkerKind;
  connector: ConnectorKind;
}

function TimelineRow({
  event,
  title,
  caption,
  isYearShown,
  onTrackLetter,
  ...line
}: TimelineRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  // With large text, the date moves above the title to leave it the width.
  const isStacked = useIsTextLarge();
  const dateWidth = DATE_WIDTH * useWindowDimensions().fontScale;
  const isReminder = reminderKinds.includes(event.kind);
  const trackingNumber = event.kind === 'handedOver' && event.letter?.order.trackingNumber;
  const date = (
    <AppText
      aria-hidden
      variant="secondary"
      color="textSecondary"
      style={
        isStacked
          ? styles.stackedDate
          : [styles.date, { width: dateWidth }, isYearShown && styles.spaced]
      }
    >
      {formatDate(event.date, isYearShown ? 'medium' : 'short')}
    </AppText>
  );

  return (
    <View role="listitem" style={styles.row}>
      {!isStacked && date}
      <TimelineMarker kind={line.marker} connector={line.connector} isSmall={isReminder} />
      <View style={[styles.content, line.connector !== 'none' && !trackingNumber && styles.spaced]}>
        <View
          accessible
          aria-label={[formatDate(event.date), title, caption].filter(Boolean).join(', ')}
        >
          {isStacked && date}
          {isReminder ? (
            <AppText variant="secondary" color="textSecondary" style={styles.reminder}>
              {title}
            </AppText>
          ) : (
            <AppText weight="semibold">{title}</AppText>
          )}
          {caption ? (
            <AppText variant="secondary" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </View>
        {trackingNumber ? (
          <Touchable
            role="link"
            label={t('cases.timeline.track')}
            accessibilityHint={trackingNumber}
            onPress={() => onTrackLetter(trackingNumber)}
            style={styles.link}
          >
            <AppText variant="secondary" weight="semibold" color="accent">
              {t('cases.timeline.track')}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {trackingNumber}
            </AppText>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  date: { flexShrink: 0, marginRight: -4, paddingVertical: 2 },
  stackedDate: { marginTop: -6 },
  content: { flex: 1 },
  spaced: { paddingBottom: 12 },
  reminder: { paddingTop: 2 },
  link: { minHeight: minHeights.touchTarget, gap: 2, paddingBottom: 12 },
});
