import { drugs } from '../../db/schema/drugs';
import { readDataFile, type CatalogSource } from '../source';

function splitCell(cell = ''): string[] {
  return cell.split(/;\s*/).filter(Boolean);
}

export const drugCatalogSources = {
  drugs: {
    table: drugs,
    isKeptOnDevice: true,
    async readSeedItems() {
      const rows = await readDataFile('drugs.csv');
      return rows.map((row) => ({
        name: row.name,
        maker: row.maker,
        ingredient: splitCell(row.active_ingredient).join(', '),
        species: splitCell(row.species).join(', '),
        dosage: row.dosage_text,
        approvalNo: row.approval_no,
        form: row.form,
        isPrescription: row.prescription === 'yes',
        codes: [...splitCell(row.product_ndcs), ...splitCell(row.package_ndcs)],
        source: `${splitCell(row.source).join(', ')} (${row.dosage_source_year})`,
      }));
    },
  },
} satisfies Record<string, CatalogSource>;
