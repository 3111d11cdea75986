import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Has no timeout: a first build may take long, and the launcher exits when a command does. */
export async function fetchWhenReady(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Metro bundles on the first request, during which a browser would show a blank page. */
export async function buildPreviewBundle(previewUrl: string): Promise<void> {
  const page = await (await fetchWhenReady(previewUrl)).text();
  const [, bundlePath] = page.match(/<script src="([^"]+)"/)!;
  await (await fetch(previewUrl + bundlePath)).arrayBuffer();
}
