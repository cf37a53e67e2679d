import clawHammer from '@iconify-icons/game-icons/claw-hammer';
import moon from '@iconify-icons/game-icons/moon';
import type { ReactElement } from 'react';
import {
  isReminderEnabled,
  WORKER_REMINDER_KINDS,
  type WorkerReminderKind,
} from '../../domain/reminders/reminder';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { saveReminder } from '../../store/reminders/reminderThunks';
import { groupGradients, type Gradient } from '../../theme/colors';
import { AREA_GLYPHS, type GlyphData } from '../../theme/glyphs/itemGlyphs';
import { GlyphTile } from '../Common/GlyphTile';
import { ListCard } from '../Common/ListCard';
import { SwitchRow } from '../Common/SwitchRow';

interface RowContent {
  title: string;
  subtitle: string;
  glyph: GlyphData;
  gradient: Gradient;
}

const ROWS: Record<WorkerReminderKind, RowContent> = {
  builderFree: {
    title: 'Builder free',
    subtitle: 'Buildings, traps and heroes',
    glyph: clawHammer,
    gradient: groupGradients.resource,
  },
  labFree: {
    title: 'Lab free',
    subtitle: 'Troops and spells',
    glyph: AREA_GLYPHS.laboratory,
    gradient: groupGradients.elixir,
  },
  petFree: {
    title: 'Pet House free',
    subtitle: 'Pet upgrades',
    glyph: AREA_GLYPHS.pets,
    gradient: groupGradients.pet,
  },
  builderBaseFree: {
    title: 'Builder Base free',
    subtitle: 'Its builders and Star Lab',
    glyph: moon,
    gradient: groupGradients.spell,
  },
};

export function WorkerReminders({ record }: { record: VillageRecord }): ReactElement {
  const dispatch = useAppDispatch();
  const villageId = record.village.id;
  const isReadOnly = useIsReadOnly(villageId);
  return (
    <ListCard>
      {WORKER_REMINDER_KINDS.map((kind) => {
        const { title, subtitle, glyph, gradient } = ROWS[kind];
        return (
          <SwitchRow
            key={kind}
            title={title}
            subtitle={subtitle}
            leading={<GlyphTile glyph={glyph} gradient={gradient} size={36} />}
            value={isReminderEnabled(record.reminders, kind)}
            isDisabled={isReadOnly}
            onChange={(enabled) =>
              void dispatch(saveReminder(villageId, { kind, time: null, enabled }))
            }
          />
        );
      })}
    </ListCard>
  );
}
