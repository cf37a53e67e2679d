import { NOW } from '../../../test/villages';
import { getNextSessionAt, upsertReminder } from './reminder';
import { listSessionNotifications } from './sessionNotifications';

const createSession = (time, enabled = true) => ({ id: time, kind: 'session', time, enabled });
const createRecord = (name, ...reminders) => ({ village: { id: name, name }, reminders });

describe('upsertReminder', () => {
  it('keeps one session when another is moved to its time', () => {
    const moved = { ...createSession('08:00'), time: '21:00' };

    expect(upsertReminder([createSession('08:00'), createSession('21:00')], moved)).toEqual([
      moved,
    ]);
  });

  it('refuses a fourth session', () => {
    const sessions = ['08:00', '13:00', '21:00'].map((time) => createSession(time));

    expect(() => upsertReminder(sessions, createSession('23:00'))).toThrow(
      'A village can have 3 daily sessions.',
    );
  });
});

describe('getNextSessionAt', () => {
  it('keeps the local time across a daylight-saving change', () => {
    expect(getNextSessionAt('08:00', Date.parse('2027-03-27T09:00+01:00'))).toBe(
      Date.parse('2027-03-28T08:00+02:00'),
    );
  });
});

describe('listSessionNotifications', () => {
  it('lists the enabled sessions in order of their next occurrence', () => {
    const record = createRecord(
      'Northwatch',
      createSession('08:00'),
      createSession('13:00', false),
      createSession('21:00'),
    );

    expect(listSessionNotifications([record], NOW).map(({ time }) => time)).toEqual([
      '21:00',
      '08:00',
    ]);
  });

  it('sends one notification for villages with the same time', () => {
    const records = ['Northwatch', 'Mossgate'].map((name) =>
      createRecord(name, createSession('21:00')),
    );

    expect(listSessionNotifications(records, NOW)).toMatchObject([
      {
        title: '2 villages: time to check in',
        body: 'See who is free and what to start in Northwatch, Mossgate.',
      },
    ]);
  });
});
