import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import Bugsnag from '@bugsnag/expo';
import { startBugsnagReporter } from './bugsnagReporter';

let reporter, reports, handleResponse;

const collector = http.createServer(async (request, response) => {
  if (request.method === 'POST') {
    const { events } = await json(request);
    reports.push(events[0]);
    collector.emit('report', events[0]);
  }
  handleResponse(response);
});

// Bugsnag starts once per process.
beforeAll(async () => {
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${collector.address().port}`;
  reporter = startBugsnagReporter({
    apiKey: '0'.repeat(32),
    endpoints: { notify: url, sessions: url },
  });
});

beforeEach(() => {
  reports = [];
  handleResponse = (response) => response.end();
});

afterAll(() => {
  collector.closeAllConnections();
  collector.close();
});

async function sendReport(error) {
  reporter.reportError(error);
  const [report] = await once(collector, 'report');
  return report;
}

test.each([
  ['an email address', 'No member maya@example.com', 'No member [REDACTED]'],
  ['a phone number', 'No member (514) 555-0142', 'No member [REDACTED] [REDACTED]'],
  ['an amount', 'Cannot send $1,234.50', 'Cannot send [REDACTED]'],
  ['a token', 'Bearer eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiJtYXlhIn0.c2ln', 'Bearer [REDACTED]'],
])('removes %s from the error message', async (_description, message, expectedMessage) => {
  const report = await sendReport(new Error(message));

  expect(report.exceptions[0].errorMessage).toBe(expectedMessage);
});

test.each([
  ['a cause', new Error('Failed', { cause: new Error('maya@example.com') })],
  ['a cause that is not an Error', new Error('Failed', { cause: { contact: 'maya@example.com' } })],
  ['a thrown value that is not an Error', { contact: 'maya@example.com' }],
])('omits the contact in %s', async (_description, error) => {
  expect(JSON.stringify(await sendReport(error))).not.toContain('maya@example.com');
});

test('sends no breadcrumbs', async () => {
  await sendReport(new Error('Earlier failure'));

  expect((await sendReport(new Error('Failed'))).breadcrumbs).toEqual([]);
});

test.each([
  ['fail', (response) => response.destroy()],
  ['get no response', () => {}],
])('drops a report while requests %s', async (_description, handleOfflineResponse) => {
  handleResponse = handleOfflineResponse;

  // Bugsnag calls back once it has dropped the report, or has tried to send it.
  await new Promise((resolve) => Bugsnag.notify(new Error('Failed'), undefined, resolve));

  expect(reports).toEqual([]);
});

test('sends a report to an endpoint that refuses the method of the probe', async () => {
  handleResponse = (response) =>
    response.writeHead(response.req.method === 'POST' ? 202 : 405).end();

  expect((await sendReport(new Error('Failed'))).exceptions[0].errorMessage).toBe('Failed');
});

test('accepts a report when there is no API key', () => {
  expect(() => startBugsnagReporter(undefined).reportError(new Error('Failed'))).not.toThrow();
});
