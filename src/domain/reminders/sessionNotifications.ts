import { groupBy } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumber';
import type { VillageRecord } from '../village/villageRecord';
import type { DailyNotification } from './notification';
import { getNextSessionAt, listSessions } from './reminder';

/** Lists one notification for each session time, soonest first. Villages with equal times share it. */
export function listSessionNotifications(
  records: VillageRecord[],
  now: number,
): DailyNotification[] {
  const sessions = records.flatMap(({ village, reminders }) =>
    listSessions(reminders)
      .filter((session) => session.enabled)
      .map(({ time }) => ({ time, village })),
  );
  return [...groupBy(sessions, (session) => session.time)]
    .map(([time, group]): DailyNotification => {
      const { id: villageId, name } = group[0].village;
      const subject = group.length === 1 ? name : formatCount(group.length, 'village');
      const names = group.map(({ village }) => village.name).join(', ');
      return {
        type: 'daily',
        id: `session-${time}`,
        villageId,
        title: `${subject}: time to check in`,
        body: `See who is free and what to start in ${names}.`,
        time,
      };
    })
    .sort(
      (first, second) => getNextSessionAt(first.time, now) - getNextSessionAt(second.time, now),
    );
}
