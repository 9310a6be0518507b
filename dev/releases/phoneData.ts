import type { Phone } from '../../e2e/harness/Phone';

/** Everything that the app has saved, as it handed it to its `Device`. */
export interface PhoneData {
  keychain: Record<string, string>;
  storage: Record<string, string>;
  /** Base64, by path. */
  files: Record<string, string>;
}

/** The whole of General fits on its screen. */
export const TALL_PHONE = { viewport: { width: 390, height: 2000 } };

/** A page of the same site, so that the app's storage is in reach while the app is not running. */
async function closeApp({ page }: Phone, previewUrl: string): Promise<void> {
  await page.goto(`${previewUrl}/phone.css`);
}

// Both work on what tabStorage.ts and BlobStore.ts in dev/preview/device keep.

export async function readPhoneData(phone: Phone, previewUrl: string): Promise<PhoneData> {
  await closeApp(phone, previewUrl);
  return phone.page.evaluate(async () => {
    const data: PhoneData = { keychain: {}, storage: {}, files: {} };
    for (const [name, value] of Object.entries<string>(sessionStorage).sort()) {
      const [part, key = ''] = name.split(/:(.*)/);
      if (part === 'keychain' || part === 'storage') data[part][key] = value;
    }
    const disk = await caches.open(`files:${sessionStorage.getItem('tab-id')}`);
    for (const request of await disk.keys()) {
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
      const bytes = await (await disk.match(request))?.arrayBuffer();
      if (bytes) data.files[path] = btoa(String.fromCharCode(...new Uint8Array(bytes)));
    }
    return data;
  });
}

export async function writePhoneData(
  phone: Phone,
  previewUrl: string,
  phoneData: PhoneData,
): Promise<void> {
  await closeApp(phone, previewUrl);
  await phone.page.evaluate(async (data) => {
    for (const part of ['keychain', 'storage'] as const) {
      for (const [key, value] of Object.entries(data[part])) {
        sessionStorage.setItem(`${part}:${key}`, value);
      }
    }
    sessionStorage.setItem('tab-id', 'updated');
    const disk = await caches.open('files:updated');
    for (const [path, base64] of Object.entries(data.files)) {
      await disk.put(`/${encodeURIComponent(path)}`, await fetch(`data:;base64,${base64}`));
    }
  }, phoneData);
}
