import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { isDateInStreak, type Streak } from '@/domain/achievements/streak';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar/dates';
import { formatDate } from '@/i18n/format';
import { useToday } from '@/runtime/useToday';
import { createStyles } from '@/theme';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export function StreakCard({ streak }: { streak: Streak }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();

  function renderDay(date: CalendarDate): ReactElement {
    const isCounted = isDateInStreak(streak, date);
    const dateText = formatDate(date, 'weekday');
    return (
      <View
        key={date}
        accessible
        accessibilityLabel={
          isCounted ? t('achievements.streak.countedDay', { date: dateText }) : dateText
        }
        style={styles.day}
      >
        <View
          style={[styles.disc, isCounted && styles.countedDisc, date === today && styles.todayDisc]}
        >
          {isCounted && <Icon icon={Flame} tone="watch" size={17} />}
        </View>
        <Typography variant="label" tone={date === today ? 'primary' : 'secondary'}>
          {formatDate(date, 'weekdayInitial')}
        </Typography>
      </View>
    );
  }

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={t('achievements.streak.title', { count: streak.current })}
        trailing={
          <Typography variant="caption" tone="secondary">
            {t('achievements.streak.best', { count: streak.best })}
          </Typography>
        }
      />
      <View style={styles.week}>
        {DAY_OFFSETS.map((offset) => renderDay(addCalendarDays(today, offset)))}
      </View>
      {streak.current === 1 && (
        <Typography variant="caption" tone="secondary">
          {t('achievements.streak.hint')}
        </Typography>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  week: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  day: { flex: 1, maxWidth: 36, alignItems: 'center', gap: spacing.xs },
  disc: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  countedDisc: { backgroundColor: colors.watchTint },
  todayDisc: { borderWidth: 2, borderColor: colors.brand },
}));
