import { TEST_PASSWORD } from '../../dev/testing/server';
import type { Phone } from '../harness/Phone';
import { tab } from './navigation';

/** From Welcome to Home. */
export async function signIn(phone: Phone, serverUrl: string, username: string): Promise<void> {
  await phone.button('I already have an account').tap();
  await phone.labelled('Server address').fill(serverUrl);
  await phone.labelled('Username').fill(username);
  await phone.labelled('Password').fill(TEST_PASSWORD);
  await phone.button('Sign in').tap();
  await tab(phone, 'Rooms').waitFor();
}

export async function enterInvite(phone: Phone, linkOrCode: string): Promise<void> {
  await phone.labelled('Invite link or code').fill(linkOrCode);
  await phone.button('Continue').tap();
}

export async function createAccount(
  phone: Phone,
  username: string,
  displayName: string,
): Promise<void> {
  await phone.labelled('Username').fill(username);
  await phone.labelled('Display name').fill(displayName);
  await phone.labelled('Password').fill(TEST_PASSWORD);
  await phone.button('Create account').tap();
}
