import {
  addDocumentFromBytes,
  documentFolderKind,
  documentsKinds,
  moveToBin,
} from '@twofold/mobile/src/screens/documents/exports';
import { DAY_MS } from '@twofold/mobile/src/utils/dates';
import type { Sample, SamplePhone } from './sample';
import { createSamplePdf } from './samplePdf';

export const documentsSample: Sample = {
  kinds: documentsKinds,
  async fill({ owner, partner, clock }) {
    const getTimeBefore = (dayCount: number): number => clock.now() - dayCount * DAY_MS;
    const createFolder = (name: string): string => owner.records.create(documentFolderKind, { name });

    async function addPdf(
      phone: SamplePhone,
      { name, folderId, ageDays }: { name: string; folderId: string | null; ageDays: number },
      pages: readonly string[],
    ): Promise<string> {
      const document = { name, folderId, extension: 'pdf', mime: 'application/pdf' };
      return addDocumentFromBytes(phone, document, await createSamplePdf(name, pages), getTimeBefore(ageDays));
    }

    const passportsId = createFolder('Passports');
    await addPdf(owner, { name: 'Ada’s passport', folderId: passportsId, ageDays: 210 }, [
      'Given name: Ada; Document number: SPECIMEN-01; Valid for: 10 years',
    ]);
    await addPdf(partner, { name: 'Ben’s passport', folderId: passportsId, ageDays: 208 }, [
      'Given name: Ben; Document number: SPECIMEN-02; Valid for: 10 years',
    ]);

    const cottageId = createFolder('The cottage');
    await addPdf(owner, { name: 'Tenancy agreement', folderId: cottageId, ageDays: 400 }, [
      'Property: Rose Cottage; Tenants: Ada and Ben; Rent: 1,350.00 a month; Deposit: 2,700.00',
      'Notice period: Three months; Pets: By agreement; Garden: Kept by the tenants',
      'Keys handed over: Three; Electricity meter: 20,418 kWh; Water meter: 612 m3',
    ]);
    await addPdf(partner, { name: 'Contents insurance', folderId: cottageId, ageDays: 45 }, [
      'Policy number: SPECIMEN-03; Sum insured: 45,000.00; Excess: 150.00; Bicycles: Covered',
    ]);
    createFolder('Tax');

    await addPdf(partner, { name: 'Washing machine warranty', folderId: null, ageDays: 12 }, [
      'Serial number: SPECIMEN-04; Parts and labour: 5 years',
    ]);
    const readings = { name: 'Meter readings', folderId: null, extension: 'csv', mime: 'text/csv' };
    await addDocumentFromBytes(
      owner,
      readings,
      new TextEncoder().encode('Month,kWh\n1,212\n2,198\n'),
      getTimeBefore(3),
    );

    const quoteId = await addPdf(owner, { name: 'Old broadband quote', folderId: null, ageDays: 60 }, [
      'Speed: 250 Mbit/s; Price: 34.90 a month',
    ]);
    moveToBin(owner.records, quoteId, getTimeBefore(6));
  },
};
