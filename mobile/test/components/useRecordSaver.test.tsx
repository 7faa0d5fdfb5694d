import { renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { openCouple } from '../../../dev/testing/couple';
import { useRecordSaver } from '../../src/components/form/useRecordSaver';
import { HomeProvider } from '../../src/context/HomeContext';
import { defineKind } from '../../src/services/store/kind';

const plantKind = defineKind({ name: 'plant', version: 1, schema: z.object({ name: z.string() }) });

test('one form creates one record, however often it saves', async () => {
  const { owner } = await openCouple([plantKind]);
  const wrapper = ({ children }) => <HomeProvider value={{ records: owner }}>{children}</HomeProvider>;
  const { result } = renderHook(() => useRecordSaver(plantKind, undefined), { wrapper });

  result.current.save({ name: 'Basil' });
  result.current.save({ name: 'Thai basil' });
  expect(owner.all(plantKind)).toMatchObject([{ name: 'Thai basil' }]);
});
