import path from 'node:path';
import { readCsvText } from '@/cli/csv/csvFile';
import { parseShifts } from '@/cli/files/shifts';
import { assertRowsSucceeded } from '@/dev/server/assertRowsSucceeded';
import { testWorkers } from '@/dev/testLogins';
import { recordShifts } from '@/functions/src/pay/recordShifts';
import { SAMPLE_DIRECTORY } from '@/tests/fixtures/cli';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestMember } from '@/tests/fixtures/members';
import { findPayPeriod } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';

test.each(['2027-01-08T17:00:00Z', '2031-06-15T17:00:00Z'])(
  'adds $258.75 to Maya’s current period at %s',
  async (time) => {
    const server = createTestServer({ time });
    const employer = await createTestEmployer(server);
    const [maya] = await Promise.all(
      Object.values(testWorkers).map((worker) => createTestMember(server, { ...worker, employer })),
    );
    const { rows } = parseShifts(
      await readCsvText(path.join(SAMPLE_DIRECTORY, 'timesheet.csv')),
      {},
    );

    assertRowsSucceeded(
      await recordShifts(server, employer.admin, { shifts: rows.map(({ value }) => value) }),
    );

    expect(await findPayPeriod(server, maya)).toMatchObject({ approvedGrossCents: 25_875 });
  },
);
