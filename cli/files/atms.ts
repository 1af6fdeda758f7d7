import { createChoiceCell, createNumberCell, createTextCell } from '@/cli/csv/cells';
import { requireUniqueRows } from '@/cli/csv/duplicates';
import { parseCsv } from '@/cli/csv/parseCsv';
import type { Columns, Table } from '@/cli/csv/table';
import { atmRowSchema, type AtmRow } from '@/domain/atms/api';
import type { Province } from '@/domain/atms/atm';
import { activeColumn, idCell, idHeaders } from './commonColumns';

const { name, address, city, lat, lng } = atmRowSchema.shape;

const provinceCell = createChoiceCell<Province>({
  AB: ['alberta'],
  BC: ['british columbia', 'colombie britannique'],
  MB: ['manitoba'],
  NB: ['new brunswick', 'nouveau brunswick'],
  NL: ['newfoundland and labrador', 'terre neuve et labrador'],
  NS: ['nova scotia', 'nouvelle ecosse'],
  NT: ['northwest territories', 'territoires du nord ouest'],
  NU: ['nunavut'],
  ON: ['ontario'],
  PE: ['pei', 'prince edward island', 'ile du prince edouard'],
  QC: ['quebec'],
  SK: ['saskatchewan'],
  YT: ['yukon'],
});

export const atmColumns: Columns<AtmRow> = {
  externalId: { headers: ['ATM ID', 'Terminal ID', 'ID du guichet', ...idHeaders], schema: idCell },
  name: { headers: ['Name', 'Location', 'Nom', 'Emplacement'], schema: createTextCell(name) },
  address: { headers: ['Address', 'Street address', 'Adresse'], schema: createTextCell(address) },
  city: { headers: ['City', 'Ville'], schema: createTextCell(city) },
  province: { headers: ['Province', 'Prov'], schema: provinceCell },
  lat: { headers: ['Latitude', 'Lat'], schema: createNumberCell(lat, '45.5019') },
  lng: { headers: ['Longitude', 'Lng', 'Lon', 'Long'], schema: createNumberCell(lng, '-73.5674') },
  active: activeColumn,
};

export function parseAtms(text: string): Table<AtmRow> {
  return requireUniqueRows(parseCsv(text, atmColumns), 'ATM ID', (row) => row.externalId);
}
