import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { GatewaysContext } from '@/hooks/common/useGateways';
import { CrashScreen } from './CrashScreen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const error = new Error('A provider failed');

function renderWithoutProviders() {
  const config = { support: { email: 'support@sunup.example', phone: '+18005550199' } };
  const crashReporter = { reportError: jest.fn() };
  render(
    <GatewaysContext value={{ config, crashReporter }}>
      <CrashScreen error={error} />
    </GatewaysContext>,
  );
  return crashReporter;
}

test('reports the error once', () => {
  const crashReporter = renderWithoutProviders();

  expect(crashReporter.reportError.mock.calls).toEqual([[error]]);
});

test('restarts the app', () => {
  renderWithoutProviders();

  fireEvent.press(screen.getByRole('button', { name: 'Restart Sunup' }));

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
