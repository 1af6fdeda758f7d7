import { act, screen } from '@testing-library/react-native';
import { renderApp } from '@/tests/app/support/renderApp';
import { createInactiveCard } from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';

/** Opens Activate card for a new member whose card is ready to activate. */
export async function openActivation(device = {}) {
  const member = await createTestMember(sharedServer);
  const card = await createInactiveCard(sharedServer, member);
  const app = await renderApp({ member, url: '/card/activate', device });
  return { app, member, card };
}

/** Opens Activate card with camera permission, and waits for the viewfinder. */
export async function openScanner(device = {}) {
  const context = await openActivation({ qrScanner: { permission: 'granted' }, ...device });
  await screen.findByText('Scan the QR code');
  return context;
}

/** Reports `text` in `frameCount` camera frames, with no render between them. */
export function scanCode(app, text, frameCount = 1) {
  act(() => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      app.device.qrScanner.scanCode(text);
    }
  });
}
