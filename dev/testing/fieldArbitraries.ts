import fc, { type Arbitrary } from 'fast-check';

const EDGE_CASE_TEXTS = ['../x', '..', 'a/b\\c', 'CON', '=1+1', 'Lease', 'lease', 'twofold.json', '"quoted",\r\nline'];

const text = fc
  .oneof(fc.constantFrom(...EDGE_CASE_TEXTS), fc.string({ unit: 'binary', minLength: 1, maxLength: 100, size: 'max' }))
  .filter((value) => value.trim() !== '');
const optionalText = fc.option(text);
const id = fc.uuid({ version: 4 });
const flag = fc.boolean();
const count = fc.integer({ min: 1, max: 60 });
const amountMinor = fc.integer({ min: 1, max: 100_000_000 });
const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((value) => value.toISOString());
const date = instant.map((value) => value.slice(0, 10));
const month = instant.map((value) => value.slice(0, 7));
const frequency = fc.constantFrom('daily', 'weekly', 'monthly', 'yearly');
const timing = fc
  .tuple(date, fc.constantFrom(null, 'UTC'))
  .map(([day, zone]) => ({ isAllDay: false, start: `${day}T09:00:00`, end: `${day}T10:30:00`, zone }));

/** Generators of valid drafts, by kind name and field name. */
export function createFieldArbitraries(
  memberIds: readonly string[],
  fileIds: readonly string[],
): Partial<Record<string, Record<string, Arbitrary<unknown>>>> {
  const memberId = fc.constantFrom(...memberIds);
  const who = fc.constantFrom('both', ...memberIds);
  const fileId = fc.constantFrom(...fileIds);
  const photoId = fc.option(fileId);
  const split = count.map((percent) => [
    { memberId: memberIds[0], percent },
    { memberId: memberIds[1], percent: 100 - percent },
  ]);
  const recurringEntry = { name: text, amountMinor, startMonth: month };

  return {
    dashboardLayout: { cards: fc.array(fc.record({ areaId: text, isVisible: flag })), isChecklistDismissed: flag },
    list: { name: text, order: count },
    listItem: { listId: id, text, quantity: optionalText, checked: flag, checkedBy: fc.option(memberId) },
    pastItem: { text, uses: count, lastListId: id },
    aisleChoice: { text, aisle: text },
    event: {
      title: text,
      timing,
      participant: who,
      reminderMinutes: fc.option(count),
      location: optionalText,
      notes: optionalText,
      rule: fc.option(fc.record({ frequency, count })),
      excludedKeys: fc.array(date),
    },
    eventException: { seriesId: id, key: date, isCancelled: flag, overrides: fc.record({ title: text, timing }) },
    task: { title: text, assignee: who, dueDate: date, repeat: fc.option(frequency), doneAt: fc.option(instant) },
    category: { name: text, icon: text, keywords: fc.array(text), order: count },
    merchantCategory: { categoryId: id },
    expense: {
      amountMinor,
      date,
      categoryId: id,
      paidBy: who,
      split: fc.option(split),
      merchant: optionalText,
      note: optionalText,
      receiptFileId: photoId,
    },
    fixedCost: { ...recurringEntry, interval: fc.constantFrom('monthly', 'yearly'), categoryId: id, paidBy: who },
    income: { ...recurringEntry, receivedBy: who },
    termsChange: { entryId: id, fromMonth: month, terms: fc.record({ amountMinor }) },
    settlement: { payerId: memberId, payeeId: memberId, amountMinor, date, sequence: count },
    defaultSplit: { split },
    recipe: {
      title: text,
      ingredients: fc.array(text),
      steps: fc.array(text),
      servings: fc.option(count),
      sourceUrl: fc.constantFrom(null, 'https://example.com/soup'),
      imageRef: photoId,
    },
    deletedRecipe: { title: text },
    mealSlot: { date, slot: fc.constantFrom('lunch', 'dinner'), recipeId: fc.option(id), text: optionalText },
    addedIngredients: { lines: fc.array(fc.record({ text, factor: count.map((value) => value / 7) })) },
    specialDay: { title: text, date, type: fc.constantFrom('birthday', 'anniversary', 'countdown'), yearly: flag },
    specialDayPin: { specialDayId: id, pinned: flag },
    plant: { name: text, location: optionalText, intervalDays: count, photoId },
    wateringLog: { plantId: id, memberId, dates: fc.array(date) },
    documentFolder: { name: text },
    document: {
      name: text,
      extension: fc.constantFrom(null, 'pdf'),
      mime: text,
      fileRef: fileId,
      size: count,
      addedAt: instant,
      addedBy: memberId,
      binnedAt: fc.option(instant),
    },
    loyaltyCard: {
      programme: text,
      number: amountMinor.map(String),
      format: fc.constantFrom('qr', 'code128'),
      color: fc.constant('#256E9E'),
      ownerMemberId: who,
      photoId,
    },
    favouriteCard: { cardId: id, isFavourite: flag },
  };
}
