import { CommitPruningService, RETAINED_COMMIT_COUNT } from '../src/commits/commit-pruning.service';
import { envelope, error, ownerOn, type Phone } from './support/phone';
import { useServer } from './support/server';

const server = useServer();
const heads = { oldest: '', recent: '', otherHousehold: '' };
let owner: Phone;
let otherOwner: Phone;

const pushRecord = async (phone: Phone) => (await phone.push([envelope()]).expect(200)).body.head;

beforeAll(async () => {
  [owner, otherOwner] = [await ownerOn(server), await ownerOn(server)];
  heads.otherHousehold = await pushRecord(otherOwner);
  await pushRecord(otherOwner);

  heads.oldest = await pushRecord(owner);
  await pushRecord(owner);
  await server.database.sql(
    `INSERT INTO commits (household_id, id, previous_position, position)
     SELECT $1, gen_random_uuid(), 2, 2 FROM generate_series(1, $2)`,
    owner.householdId,
    RETAINED_COMMIT_COUNT,
  );
  heads.recent = await pushRecord(owner);
  await pushRecord(owner);

  await server.app.get(CommitPruningService).pruneCommits();
});

it('leaves RETAINED_COMMIT_COUNT commits', async () => {
  const rows = await server.database.sql(
    'SELECT count(*)::int FROM commits WHERE household_id = $1',
    owner.householdId,
  );
  expect(rows).toEqual([{ count: RETAINED_COMMIT_COUNT }]);
});

it('accepts a recent head', async () => {
  await owner.pull({ head: heads.recent }).expect(200);
});

it('answers "restored" to a pruned head', async () => {
  await owner.pull({ head: heads.oldest }).expect(error('restored'));
});

it("keeps another household's commits", async () => {
  await otherOwner.pull({ head: heads.otherHousehold }).expect(200);
});
