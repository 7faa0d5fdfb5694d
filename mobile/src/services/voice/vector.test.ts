import { fromBase64, fromBase64url } from '@exodus/bytes/base64.js';
import { afterEach, expect, test, vi } from 'vitest';
import { ManualScheduler } from '../../../../dev/stand-ins/manualScheduler';
import { MemoryStorage } from '../../../../dev/stand-ins/memoryStorage';
import { createPushRequest } from '../../../../dev/stand-ins/voice/addShoppingItem';
import { webCryptography } from '../../../../dev/stand-ins/webCryptography';
import vector from '../../../test/voice/vector.json';
import { listItemKind } from '../../screens/lists/kinds';
import { Replica } from '../store/replica';
import { openRecord } from '../sync/sealing';

const cipher = await webCryptography.cipherFor(fromBase64url(vector.householdKey));
const expectedRequest = JSON.parse(vector.pushBody);

afterEach(() => vi.restoreAllMocks());

test("the app's sealing produces the vector's push", async () => {
  vi.spyOn(crypto, 'getRandomValues').mockReturnValue(fromBase64(vector.nonce));

  expect(await createPushRequest(vector, cipher)).toEqual(expectedRequest);
});

test("the vector's envelope is read as an open list item", async () => {
  const replica = await Replica.open({ scheduler: new ManualScheduler(), storage: new MemoryStorage() }, [
    listItemKind,
  ]);

  replica.merge([await openRecord(cipher, expectedRequest.records[0])]);

  expect(replica.table(listItemKind.name).get(vector.id)).toMatchObject({
    author: vector.config.memberId,
    createdAt: '2027-03-10T09:30:15.250Z',
    listId: vector.config.listId,
    text: '1/2 l "crème" 🥛',
    quantity: null,
    checked: false,
    checkedBy: null,
    order: 7,
  });
});
