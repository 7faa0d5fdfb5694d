import { areaKinds } from '../../dev/testing/areaKinds';
import { areas } from '../src/areas';

const listNames = (kinds) => kinds.map(({ name }) => name).sort();

test('areaKinds, over which the export round trip runs, lists the kinds of all areas', () => {
  expect(listNames(areaKinds)).toEqual(listNames(areas.flatMap(({ kinds }) => kinds)));
});
