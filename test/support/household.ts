import { expect } from '@playwright/test';
import type { Stack } from '@twofold/dev/server/stack';
import { getButton, getHeading, getTextbox } from './locators';
import type { Phone } from './phone';

export async function createHousehold(phone: Phone, householdName = 'Rose Cottage', displayName = 'Ada') {
  await getButton(phone, 'Create a household').click();
  await getTextbox(phone, 'Household name').fill(householdName);
  await getTextbox(phone, 'Your name').fill(displayName);
  await getButton(phone, 'Create household').click();
  await expect(getHeading(phone, 'Today at home')).toBeVisible();
}

export async function openInvitePage(phone: Phone) {
  await phone.openModule('Settings');
  await getButton(phone, /^Invite your partner/).click();
}

/** Returns the invite link. */
export async function createInvite(phone: Phone) {
  await openInvitePage(phone);
  await getButton(phone, 'Create invite').click();
  return (await phone.lastSharedText()).split('\n')[1];
}

export async function acceptInvite(phone: Phone, link: string, displayName = 'Ben') {
  await phone.openLink(link);
  await getTextbox(phone, 'Your name').fill(displayName);
  await getButton(phone, 'Accept invite').click();
  await expect(getHeading(phone, 'Today at home')).toBeVisible();
}

export async function countHouseholds(stack: Stack) {
  return (await stack.sql('SELECT id FROM households')).length;
}
