import { AccessService } from '../src/access/access.service';
import { hashSecret } from '../src/access/secrets';
import { ownerOn } from './support/phone';
import { useServer } from './support/server';

const server = useServer();

it('resolves each key of one batched look-up to its own standing', async () => {
  const [first, second, erased] = [await ownerOn(server), await ownerOn(server), await ownerOn(server)];
  await erased.call('delete', `/households/${erased.householdId}/members/me`).expect(204);

  const access = server.app.get(AccessService);
  const keys = [second.key, 'unknown key', erased.key, first.key, second.key];
  expect(await Promise.all(keys.map((key) => access.getStanding(hashSecret(key))))).toMatchObject([
    { id: second.memberId, household: { id: second.householdId } },
    'unauthorized',
    'removed',
    { id: first.memberId, household: { id: first.householdId } },
    { id: second.memberId, household: { id: second.householdId } },
  ]);
});
