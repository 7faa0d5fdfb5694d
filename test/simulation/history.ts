import fc from 'fast-check';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const phone = fc.constantFrom(0, 1);
const step = (weight, type, details = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), phone, ...details }),
});

const edit = fc.record({
  action: fc.constantFrom('create', 'change', 'change', 'changeShared', 'remove'),
  target: fc.nat(5),
  // A long text outgrows its page, which takes two writes.
  length: fc.constantFrom(0, 0, 0, 15_000),
});

const call = {
  trouble: fc.constantFrom({}, {}, {}, { error: 'unreachable' }, { losesReplies: true }),
  editMeanwhile: fc.option(edit, { freq: 2 }),
};

/** What can happen to two phones and their server, in any order. */
export const histories = fc.array(
  fc.oneof(
    step(10, 'edit', { edit }),
    step(5, 'sync', call),
    step(5, 'push', call),
    step(6, 'frame', { skipped: fc.constantFrom(0, 0, 0, 1, 2) }),
    step(3, 'kill', { afterWrites: fc.nat(4) }),
    step(2, 'moveClock', { by: fc.constantFrom(-YEAR_MS, -1000, 1000, YEAR_MS) }),
    step(1, 'backUp'),
    step(1, 'restore'),
  ),
  { maxLength: 80, size: 'max' },
);
