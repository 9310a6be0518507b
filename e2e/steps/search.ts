import type { Phone } from '../harness/Phone';
import { tab } from './navigation';

export async function searchFor(phone: Phone, query: string): Promise<void> {
  await tab(phone, 'Search').tap();
  await phone.labelled('Search messages').fill(query);
}
