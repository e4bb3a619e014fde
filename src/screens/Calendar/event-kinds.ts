import type { CalendarEvent } from '../../../libs/core/calendar';
import type { IconName } from '../../../libs/components';
import type { Tone } from '../../../libs/styles';

export type EventKind = 'birth' | 'martyrdom' | 'mourning' | 'other';

/** ✦, ◆, ◇ and ○, drawn from the icon font because the text fonts lack them. In order of precedence on a shared day. */
export const EVENT_KINDS: Record<EventKind, { icon: IconName; tone: Tone }> = {
  martyrdom: { icon: 'rhombus', tone: 'martyrdom' },
  birth: { icon: 'star-four-points', tone: 'birth' },
  mourning: { icon: 'rhombus-outline', tone: 'martyrdom' },
  other: { icon: 'circle-outline', tone: 'accent' },
};

export const EVENT_KIND_NAMES = Object.keys(EVENT_KINDS) as EventKind[];

export function getEventKind({ type, isMourning }: CalendarEvent): EventKind {
  return type === 'other' && isMourning ? 'mourning' : type;
}
