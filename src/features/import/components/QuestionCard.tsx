import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { createStyles } from '@/theme';

import { getAnswerLabel } from '../importLabels';
import type { ImportPlan } from '../plan/importPlan';
import { type Answers, listQuestions, QUESTION_OPTIONS } from '../plan/questions';
import type { ImportFile } from '../readers/types';

type Props = {
  file: ImportFile;
  plan: ImportPlan;
  answers: Answers;
  onChange: (answers: Answers) => void;
};

/** Asks, once each, what the file leaves open. */
export function QuestionCard({ file, plan, answers, onChange }: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const hasNewRows = plan.addedRows.length + plan.wishRows.length > 0;
  // With nothing to add, only another destination could change the result.
  const questions = useMemo(
    () => listQuestions(file, answers).filter(({ name }) => hasNewRows || name === 'destination'),
    [file, answers, hasNewRows],
  );
  if (questions.length === 0) return null;

  return (
    <Card>
      <DividedRows>
        {questions.map(({ name, entryCount, example }) => (
          <View key={name} style={styles.question}>
            <Typography variant="bodyStrong" accessibilityRole="header">
              {t(`importing.questions.${name}.title`, {
                item: example.label.name || example.label.number,
              })}
            </Typography>
            <Typography variant="caption" tone="secondary">
              {t(`importing.questions.${name}.detail`, { count: entryCount })}
            </Typography>
            <View style={[styles.options, isCompact && styles.wideOptions]}>
              <SegmentedControl
                options={QUESTION_OPTIONS[name].map((value) => ({
                  value,
                  label: getAnswerLabel(value, example),
                }))}
                value={answers[name]}
                onChange={(value) => onChange({ ...answers, [name]: value })}
              />
            </View>
          </View>
        ))}
      </DividedRows>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  question: { gap: 2 },
  options: { marginTop: spacing.sm },
  // The negative margin fits six 44-point segments on a 320-point screen.
  wideOptions: { marginHorizontal: -spacing.sm },
}));
