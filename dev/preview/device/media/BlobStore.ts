const TAB_ID_KEY = 'tab-id';

/** Files by name, in the browser's Cache Storage. Each tab has its own, and a reload keeps them. */
export class BlobStore {
  constructor(private readonly name: string) {}

  async read(key: string): Promise<Blob | undefined> {
    const response = await (await this.open()).match(addressOf(key));
    return response?.blob();
  }

  async write(key: string, blob: Blob): Promise<void> {
    await (await this.open()).put(addressOf(key), new Response(blob));
  }

  async keys(prefix: string): Promise<string[]> {
    const requests = await (await this.open()).keys();
    return requests
      .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
      .filter((key) => key.startsWith(prefix));
  }

  async remove(prefix: string): Promise<void> {
    const cache = await this.open();
    for (const key of await this.keys(prefix)) await cache.delete(addressOf(key));
  }

  private open(): Promise<Cache> {
    const tabId = sessionStorage.getItem(TAB_ID_KEY) ?? crypto.randomUUID();
    sessionStorage.setItem(TAB_ID_KEY, tabId);
    return caches.open(`${this.name}:${tabId}`);
  }
}

function addressOf(key: string): string {
  return `/${encodeURIComponent(key)}`;
}
