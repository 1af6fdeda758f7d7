import pWaitFor from 'p-wait-for';
import { listConsoleProblems } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { importCsv, runCli } from '@/tests/fixtures/cli';
import { getToday } from '@/tests/fixtures/employers';
import { createWorkerWithWages } from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createAdminAndWorker } from '@/tests/fixtures/staff';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { openPreview } from './support/openPreview';

/** The test starts two CLI processes as well as the browser. */
jest.setTimeout(240_000);

/** Playwright would otherwise scroll to a control of a sheet that is still opening, and miss it. */
async function clickWhenInViewport(locator) {
  await pWaitFor(async () => {
    const { y, height } = await locator.boundingBox();
    return y + height <= locator.page().viewportSize().height;
  });
  await locator.click();
}

test('a timesheet becomes early pay and then a payday, with no refresh', async () => {
  const { admin, worker } = await createAdminAndWorker(sharedServer);
  const page = await openPreview();
  const getButton = (name) => page.getByRole('button', { name });
  await signIn(page, worker);
  await page.getByText('Available to take now$0.00').waitFor();

  const timesheet = [
    'Shift ID,Contact,Date,Hours,Gross pay',
    `1001,${worker.contact},${getToday(sharedServer)},8,200.00`,
  ];
  expect(await importCsv(admin, ['import-shifts', '--yes'], timesheet)).toMatchObject({
    exitCode: 0,
  });
  await page.getByText('Available to take now$100.00').waitFor();

  await getButton('Get pay').click();
  await page.getByLabel('Amount', { exact: true }).fill('40');
  await getButton('Continue').click();
  await clickWhenInViewport(getButton('Confirm and get $40.00'));
  await page.getByText('New balance$40.00').waitFor();
  await getButton('Done').click();
  await getButton('Wallet balance, $40.00').waitFor();

  const settleArguments = ['settle', '--period', admin.employer.openPeriodStart, '--yes'];
  expect(await runCli(admin, settleArguments)).toMatchObject({ exitCode: 0 });
  await page.getByText('+$160.00').waitFor();
  await getButton('Wallet balance, $200.00').waitFor();

  expect(await getBalanceCents(sharedServer, worker)).toBe(20_000);
  expect(await listConsoleProblems(page)).toEqual([]);
});

test('with $100 available, dragging the slider to 80% of its width selects $85', async () => {
  const page = await openPreview();
  await signIn(page, await createWorkerWithWages());
  await page.getByRole('button', { name: 'Get pay' }).click();
  const slider = page.getByRole('slider');
  const { width, height } = await slider.boundingBox();

  await slider.dragTo(slider, {
    sourcePosition: { x: width * 0.2, y: height / 2 },
    targetPosition: { x: width * 0.8, y: height / 2 },
    steps: 10,
  });

  await page.getByText('Leaves $115.00').waitFor();
  expect(await slider.getAttribute('aria-valuetext')).toBe('$85');
});
