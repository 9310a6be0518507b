import { MINUTE } from '@porchlight/contract';
import { startOfDay } from 'date-fns';
import type { Timeline } from '../../history';
import type { ShownMessage } from '../../outbox';

const LONGEST_PAUSE_IN_A_RUN = 5 * MINUTE;

/** A message, and how it stands to its neighbours. A run is one sender's unbroken turn. */
export interface Row {
  message: ShownMessage;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

/** Stands first in the list when older messages could not be loaded. */
export const OLDER_FAILED = 'olderFailed';
export type ListItem = Row | typeof OLDER_FAILED;

export function keyOf(item: ListItem): string {
  return item === OLDER_FAILED ? item : item.message.id;
}

function continuesRun(previous: ShownMessage, message: ShownMessage): boolean {
  const pause = Date.parse(message.createdAt) - Date.parse(previous.createdAt);
  return (
    previous.senderId === message.senderId &&
    previous.kind !== 'system' &&
    message.kind !== 'system' &&
    pause <= LONGEST_PAUSE_IN_A_RUN
  );
}

/**
 * The oldest loaded message is held back while there are older ones. Whether it starts a day or a
 * run is not known yet, and a row that changed height as a page arrived would jolt the list.
 */
export function heldBackId(timeline: Timeline | undefined): string | undefined {
  return timeline?.hasOlder && timeline.messages.length > 1 ? timeline.messages[0]?.id : undefined;
}

export function toRows(messages: ShownMessage[], timeline?: Timeline): Row[] {
  const rows: Row[] = [];
  let latestDay = -Infinity;
  for (const message of messages) {
    // An unsent message sits last though it may be from yesterday, and days never run backwards.
    const day = startOfDay(message.createdAt).getTime();
    const startsDay = day > latestDay;
    latestDay = Math.max(latestDay, day);

    const previous = rows.at(-1);
    const startsRun = !previous || startsDay || !continuesRun(previous.message, message);
    if (previous) previous.endsRun = startsRun;
    rows.push({ message, startsDay, startsRun, endsRun: true });
  }
  return rows[0]?.message.id === heldBackId(timeline) ? rows.slice(1) : rows;
}
