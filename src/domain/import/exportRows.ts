import { findItem } from '../catalog/catalog';
import type { WorkerType } from '../catalog/types';
import { getWorkerType } from '../planner/upgrade';
import {
  exportSchema,
  unknownSectionRowSchema,
  type ExportJson,
  type ExportRow,
} from './exportSchema';

/** Exports of August 2025 number equipment from 106000000 instead of 90000000. */
const LEGACY_EQUIPMENT_BASE_ID = 106_000_000;
const EQUIPMENT_BASE_ID = 90_000_000;

const COSMETIC_SECTION_PATTERN =
  /^(decos|obstacles|house_parts|skins|building_variants|sceneries|emotes)2?$/;

/** Rows with the type of worker that a timer on them occupies. */
export interface ExportSection {
  workerType: WorkerType;
  rows: ExportRow[];
}

function listBuildingRows(json: ExportJson): ExportRow[] {
  const modules = json.buildings.flatMap((row) => row.types ?? []).flatMap((type) => type.modules);
  return [...json.buildings.map((row) => ({ ...row, lvl: row.lvl ?? 1 })), ...modules];
}

function renumberEquipment(row: ExportRow): ExportRow {
  const currentId = row.data - LEGACY_EQUIPMENT_BASE_ID + EQUIPMENT_BASE_ID;
  return findItem(currentId)?.kind === 'equipment' ? { ...row, data: currentId } : row;
}

/** A timer in a section added by a later game update still occupies a worker. */
function listUnknownSections(json: ExportJson): ExportSection[] {
  const sections: ExportSection[] = [];
  for (const [name, rows] of Object.entries(json)) {
    if (name in exportSchema.shape || COSMETIC_SECTION_PATTERN.test(name) || !Array.isArray(rows)) {
      continue;
    }
    const defaultType = name.endsWith('2') ? 'builderBaseBuilder' : 'builder';
    for (const row of rows.flatMap(
      (value) => unknownSectionRowSchema.safeParse(value).data ?? [],
    )) {
      const item = findItem(row.data);
      sections.push({ workerType: item ? getWorkerType(item) : defaultType, rows: [row] });
    }
  }
  return sections;
}

export function listExportSections(json: ExportJson): ExportSection[] {
  const untimedRows = [...json.helpers, ...json.equipment.map(renumberEquipment)];
  return [
    {
      workerType: 'builder',
      rows: [
        ...listBuildingRows(json),
        ...json.traps,
        ...json.heroes,
        ...json.guardians,
        ...untimedRows,
      ],
    },
    { workerType: 'lab', rows: [...json.units, ...json.siege_machines, ...json.spells] },
    { workerType: 'petHouse', rows: json.pets },
    {
      workerType: 'builderBaseBuilder',
      rows: [...json.buildings2, ...json.traps2, ...json.heroes2],
    },
    { workerType: 'starLab', rows: json.units2 },
    ...listUnknownSections(json),
  ];
}
