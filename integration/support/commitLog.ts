import type { OutboxRecord } from '@/database/schema';
import type { FakeDevice } from '@/dev/fakes/fakeDevice';

type LoggedRecord = OutboxRecord | { type: 'position'; data: { id: string } };

/** Logs every queued row by trigger, so that the log commits and rolls back with the row. */
export function createCommitLog({ querySql }: FakeDevice['disk']) {
  querySql(`
    create table commit_log (record text);
    create trigger log_record after insert on outbox
      begin insert into commit_log values (new.record); end;
    create trigger log_sample after insert on position_samples
      begin insert into commit_log
        values (json_object('type', 'position', 'data', json_object('id', new.id))); end;
  `);

  /** Returns the last committed version of each record of `type`. */
  return function readFinalRecords(type: LoggedRecord['type']) {
    const records = querySql('select record from commit_log order by rowid')
      .map(([json]) => JSON.parse(String(json)) as LoggedRecord)
      .filter((record) => record.type === type);
    return [...new Map(records.map(({ data }) => [data.id, data])).values()];
  };
}
