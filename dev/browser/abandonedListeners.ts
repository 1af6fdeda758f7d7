import type { Page, Request } from 'playwright-core';

/** One WebChannel session of the Firestore SDK. The server accepts only consecutive numbers. */
interface ListenChannel {
  url: URL;
  lastRequestId: number;
  messageCount: number;
  targetIds: Set<number>;
}

interface ListenMessage {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

function isListenRequest(request: Request): boolean {
  return request.url().includes('/Listen/channel?');
}

function recordMessages(channel: ListenChannel, request: Request): void {
  const body = new URLSearchParams(request.postData() ?? '');
  channel.lastRequestId = Number(new URL(request.url()).searchParams.get('RID'));
  channel.messageCount = Number(body.get('ofs')) + Number(body.get('count'));
  body.forEach((value, name) => {
    if (!name.endsWith('__data__')) return;
    const { addTarget, removeTarget }: ListenMessage = JSON.parse(value);
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    if (removeTarget) channel.targetIds.delete(removeTarget);
  });
}

async function removeTargets({
  url,
  lastRequestId,
  messageCount,
  targetIds,
}: ListenChannel): Promise<void> {
  const database = url.searchParams.get('database');
  const query = new URLSearchParams({
    VER: '8',
    SID: url.searchParams.get('SID') ?? '',
    RID: String(lastRequestId + 1),
    AID: url.searchParams.get('AID') ?? '0',
  });
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  [...targetIds].forEach((removeTarget, index) => {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  });
  // The emulator may have stopped first.
  await fetch(new URL(`?${query}`, url), { method: 'POST', body }).catch(() => undefined);
}

/**
 * Removes the Firestore listeners that `page` abandons when it reloads, reconnects or closes. The
 * emulator never drops them by itself, and reruns each one on every commit until it stalls.
 */
export function removeAbandonedListeners(page: Page): void {
  let channel: ListenChannel | undefined;

  function abandonChannel(): void {
    if (channel?.targetIds.size) void removeTargets(channel);
    channel = undefined;
  }

  page.on('request', (request) => {
    if (!isListenRequest(request)) return;
    const url = new URL(request.url());
    // Only the request that opens a session has no session ID.
    if (!url.searchParams.has('SID')) abandonChannel();
    channel = { lastRequestId: 0, messageCount: 0, targetIds: new Set(), ...channel, url };
  });
  page.on('response', (response) => {
    const request = response.request();
    if (channel && isListenRequest(request) && request.method() === 'POST')
      recordMessages(channel, request);
  });
  page.on('close', abandonChannel);
}
