import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { getAnswerLabel } from '../importLabels';
import { Question } from './Question';
import type { ImportPlan } from '../plan/importPlan';
import {
  type Answers,
  listQuestions,
  QUESTION_OPTIONS,
  type QuestionName,
} from '../plan/questions';
import { isAmbiguousDate } from '../readers/dates';
import type { ImportFile } from '../readers/types';

/** The questions whose answer can add rows to a plan that has none. */
const DECISIVE_QUESTIONS: QuestionName[] = ['destination', 'undatedSale'];

type Props = {
  file: ImportFile;
  plan: ImportPlan;
  answers: Answers;
  onChange: (answers: Answers) => void;
};

/** Asks, once each, what the file leaves open. */
export function QuestionCard({ file, plan, answers, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const hasChanges = plan.addedRows.length + plan.updatedRows.length + plan.wishRows.length > 0;
  const questions = useMemo(
    () =>
      listQuestions(file, answers).filter(
        ({ name }) => hasChanges || DECISIVE_QUESTIONS.includes(name),
      ),
    [file, answers, hasChanges],
  );
  if (questions.length === 0) return null;

  return (
    <Card>
      <DividedRows>
        {questions.map(({ name, entryCount, example }) => (
          <Question
            key={name}
            title={t(`importing.questions.${name}.title`, {
              item: example.label.name || example.label.number,
              context: isAmbiguousDate(example.purchaseDate) ? undefined : 'sale',
            })}
            detail={t(`importing.questions.${name}.detail`, { count: entryCount })}
          >
            <SegmentedControl
              options={QUESTION_OPTIONS[name].map((value) => ({
                value,
                label: getAnswerLabel(value, example),
              }))}
              value={answers[name]}
              onChange={(value) => onChange({ ...answers, [name]: value })}
            />
          </Question>
        ))}
      </DividedRows>
    </Card>
  );
}
