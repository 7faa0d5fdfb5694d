import { hash, randomBytes } from 'node:crypto';
import { coupleOn, error, ownerOn, Phone, sealedOf, several } from './support/phone';
import { startApp, useServer } from './support/server';
import { listen } from './support/socket';

const server = useServer();
const createProof = () => randomBytes(32).toString('base64url');
const putEntry = (phone: Phone, proof: unknown) => phone.call('put', '/recovery').send({ proof, sealed: sealedOf() });
const claimEntry = (phone: Phone, proof: unknown) => phone.call('post', '/recovery/claim').send({ proof });
const selectEntries = ({ householdId }: Phone) =>
  server.database.sql('SELECT proof_hash FROM recovery_entries WHERE household_id = $1', householdId);

async function storeEntry(phone: Phone) {
  const proof = createProof();
  await putEntry(phone, proof).expect(204);
  return proof;
}

it('stores only the SHA-256 of the proof', async () => {
  const owner = await ownerOn(server);
  const proof = await storeEntry(owner);
  expect(await selectEntries(owner)).toEqual([{ proof_hash: hash('sha256', proof) }]);
});

it('requires membership to store an entry', async () => {
  await putEntry(new Phone(server), createProof()).expect(error('unauthorized'));
});

it.each([[undefined], [null], [7], [''], ['a'.repeat(44)], [['a'.repeat(43)]], [`${'a'.repeat(42)}\0`]])(
  'answers 400 to the proof %j',
  async (proof) => {
    await putEntry(await ownerOn(server), proof).expect(error('malformed'));
    await claimEntry(new Phone(server), proof).expect(error('malformed'));
  },
);

it('deletes the entry with its household', async () => {
  const owner = await ownerOn(server);
  await storeEntry(owner);
  await owner.leave().expect(204);
  expect(await selectEntries(owner)).toEqual([]);
});

it('leaves exactly one valid key after concurrent claims', async () => {
  const proof = await storeEntry(await ownerOn(server));
  const phones = several(5, () => new Phone(server));
  await Promise.all(phones.map((phone) => claimEntry(phone, proof).expect(200)));

  const responses = await Promise.all(phones.map((phone) => phone.pull()));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
});

it('leaves no valid key when a claim races with the removal of its member', async () => {
  const [{ owner, partner }, newPhone] = [await coupleOn(server), new Phone(server)];
  const proof = await storeEntry(partner);
  await Promise.all([claimEntry(newPhone, proof), owner.stopSharing().expect(204)]);
  expect([401, 410]).toContain((await newPhone.pull()).status);
});

it("closes the previous key's socket on another instance with 4401", async () => {
  const otherInstance = await startApp(server.database.url);
  try {
    const owner = await ownerOn(server);
    const proof = await storeEntry(owner);
    const { closed } = await listen(owner.at(otherInstance));
    await claimEntry(new Phone(server), proof).expect(200);
    expect(await closed).toBe(4401);
  } finally {
    await otherInstance.app.close();
  }
});
