import { addDays, addHours, addWeeks, startOfHour, startOfMinute } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError, ListRow, SheetTitle, useSheets } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { useNow } from '../../../../shared/hooks/useNow';
import { formatClosingTime } from '../../services/describePoll';

interface ClosingTimeProps {
  /** Null for a poll that is closed by hand. */
  value: string | null;
  onChange: (value: string | null) => void;
}

const PRESETS = [
  { name: 'inAnHour', add: addHours },
  { name: 'inADay', add: addDays },
  { name: 'inAWeek', add: addWeeks },
] as const;

export function ClosingTimeRow({ value, onChange }: ClosingTimeProps): ReactElement {
  const { t } = useTranslation();
  const sheets = useSheets();
  const now = useNow();

  async function ask(): Promise<void> {
    const chosen = await sheets.ask<string | null>((answer) => (
      <Choices value={value} onChange={answer} />
    ));
    if (chosen !== undefined) onChange(chosen);
  }

  return (
    <ListRow
      chevron
      title={t('polls.closing.label')}
      value={value === null ? t('polls.closing.byHand') : formatClosingTime(value, now, t)}
      onPress={() => void ask()}
    />
  );
}

function Choices({ value, onChange }: ClosingTimeProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View className="gap-2">
      <SheetTitle>{t('polls.closing.title')}</SheetTitle>
      {isPicking ? (
        <Picker value={value} onChange={onChange} now={now} />
      ) : (
        <View>
          {PRESETS.map(({ name, add }) => {
            const time = startOfMinute(add(now, 1));
            return (
              <ListRow
                key={name}
                icon="time-outline"
                title={t(`polls.closing.${name}`)}
                value={formatClosingTime(time, now, t)}
                onPress={() => onChange(time.toISOString())}
              />
            );
          })}
          <ListRow
            chevron
            icon="calendar-outline"
            title={t('polls.closing.custom')}
            onPress={() => setIsPicking(true)}
          />
          <ListRow
            icon="hand-left-outline"
            title={t('polls.closing.byHand')}
            onPress={() => onChange(null)}
          />
        </View>
      )}
    </View>
  );
}

function Picker({ value, onChange, now }: ClosingTimeProps & { now: number }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [picked, setPicked] = useState(() =>
    value !== null && Date.parse(value) > now ? new Date(value) : startOfHour(addDays(now, 1)),
  );
  const hasPassed = picked.getTime() <= now;
  return (
    <View className="gap-3 pt-1">
      <DateTimePicker value={picked} minimum={new Date(now)} onChange={setPicked} />
      {hasPassed && <FieldError message={t('polls.closing.passed')} />}
      <Button
        label={t('polls.closing.set')}
        disabled={hasPassed}
        onPress={() => onChange(picked.toISOString())}
      />
    </View>
  );
}
