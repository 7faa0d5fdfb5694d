import { expect } from '@playwright/test';
import { HomeAssistantStandIn } from '@twofold/dev/stand-ins/homeAssistant/server';
import { test as base } from './fixtures';
import { getButton, getHeading, getTextbox } from './locators';
import type { Phone } from './phone';

interface Fixtures {
  homeAssistant: HomeAssistantStandIn;
  /** The owner's phone, connected to `homeAssistant` and showing its entities. */
  connectedPhone: Phone;
}

export const test = base.extend<Fixtures>({
  async homeAssistant({ stack }, use) {
    const homeAssistant = await HomeAssistantStandIn.start({ allowedOrigins: [stack.previewUrl] });
    await use(homeAssistant);
    await homeAssistant.stop();
  },

  async connectedPhone({ couple: { owner }, homeAssistant }, use) {
    await openConnectForm(owner);
    await submitConnectForm(owner, homeAssistant.url, homeAssistant.token);
    await expect(getHeading(owner, 'Lights · 5')).toBeVisible();
    await use(owner);
  },
});

export async function openConnectForm(phone: Phone) {
  await phone.openModule('Smart home');
  await getButton(phone, 'Connect Home Assistant').click();
}

export async function submitConnectForm(phone: Phone, address: string, token: string) {
  await getTextbox(phone, 'Server address').fill(address);
  await getTextbox(phone, 'Access token').fill(token);
  await getButton(phone, 'Test and connect').click();
}

export function getSwitch({ page }: Phone, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

export function searchEntities({ page }: Phone, query: string) {
  return page.getByRole('searchbox', { name: 'Search devices' }).fill(query);
}

export async function starEntity(phone: Phone, name: string) {
  await searchEntities(phone, name);
  await phone.page.getByRole('checkbox', { name: `Favourite ${name}` }).check();
}
