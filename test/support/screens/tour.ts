import { expect } from '@playwright/test';
import type { Sample } from '@twofold/dev/sample/sample';
import { pendingTap } from '@twofold/dev/stand-ins/browser/notifications';
import { listRouteVisits, type RouteVisit } from '@twofold/dev/testing/routeVisits';
import { DocumentsPage } from '../documents';
import { confirmDialog, getButton } from '../locators';
import type { Phone } from '../phone';
import { waitForStableDom } from './audit';

/** A Wednesday. */
export const NOW = '2027-03-10T08:00:00Z';

/** Visited tabs stay mounted, and each one slows down every later check. */
const ROUTES_PER_LAUNCH = 6;

/** Pairs two phones with `samples`, and lists the routes that their household can show. */
export async function prepareTour(newCouple, samples: readonly Sample[]) {
  const visits: RouteVisit[] = [];
  const visitCollector: Sample = {
    kinds: [],
    fill: ({ owner, today }) => void visits.push(...listRouteVisits(owner.records, today)),
  };
  const couple = await newCouple({ now: NOW, reducedMotion: 'reduce', samples: [...samples, visitCollector] });
  return { ...couple, visits };
}

/** Opens each route in the way that a tapped notification does, and calls `onScreen` while it is in front. */
export async function visitRoutes(phone: Phone, visits: RouteVisit[], onScreen?: (name: string) => Promise<void>) {
  const documents = new DocumentsPage(phone);
  await phone.page.addLocatorHandler(documents.prompt, () => documents.answerPrompt());

  for (const [index, visit] of visits.entries()) {
    if (index > 0 && index % ROUTES_PER_LAUNCH === 0) await phone.restart();
    await openRoute(phone, visit);
    await onScreen?.(visit.destination.name);
    if (visit.destination.name === 'RecipeImport') await discardForm(phone);
    // Keeps modals from piling up.
    await openRoute(phone, { destination: { name: 'Today' }, heading: 'Today at home' });
  }
  await phone.page.removeLocatorHandler(documents.prompt);
}

export async function openRoute(phone: Phone, { destination, heading }: RouteVisit) {
  await phone.set(pendingTap, destination);
  await phone.page.evaluate(waitForStableDom);
  await expect(phone.page.getByRole('heading', { name: heading, exact: true }).first()).toBeVisible();
}

async function discardForm(phone: Phone) {
  await getButton(phone, 'Close').click();
  await confirmDialog(phone, 'Discard');
}
