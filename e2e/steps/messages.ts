import type { Phone } from '../harness/Phone';

export async function send(phone: Phone, body: string): Promise<void> {
  await phone.labelled('Message').fill(body);
  await phone.button('Send').tap();
}

export async function openMessageActions(phone: Phone, body: string): Promise<void> {
  await phone.longPress(phone.text(body), phone.button('Copy text'));
}
