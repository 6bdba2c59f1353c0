import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { joinFacts } from '@/i18n/format';

import { ChoiceRow } from './ChoiceRow';
import { getMeaningLabel } from '../../importLabels';
import {
  listMappingQuestions,
  type MappingQuestions,
  type UnknownWord,
} from '../../mapping/mappingQuestions';
import { DECIMAL_SEPARATORS, parseFileAmount } from '../../readers/amounts';
import { AMOUNT_BASES, type SheetMapping } from '../../readers/sheetMapping';
import { WORD_MEANINGS } from '../../readers/words';
import { Question } from '../Question';

const WORD_PAGE_SIZE = 8;

type Props = { mapping: SheetMapping; onChange: (mapping: SheetMapping) => void };

export function MappingQuestionCards(props: Props): ReactElement {
  const questions = useMemo(() => listMappingQuestions(props.mapping), [props.mapping]);
  const { unknownWords, ambiguousAmount, basisExamples } = questions;
  return (
    <>
      {(ambiguousAmount !== null || basisExamples.length > 0) && (
        <AmountQuestions {...props} {...questions} />
      )}
      {unknownWords.length > 0 && <WordQuestions {...props} words={unknownWords} />}
    </>
  );
}

function AmountQuestions({
  mapping,
  onChange,
  ambiguousAmount,
  basisExamples,
}: Props & MappingQuestions): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <DividedRows>
        {ambiguousAmount !== null && (
          <Question
            title={t('importing.mapping.separator.title', { amount: ambiguousAmount })}
            detail={t('importing.mapping.separator.detail')}
          >
            <SegmentedControl
              options={DECIMAL_SEPARATORS.map((value) => ({
                value,
                label: String((parseFileAmount(ambiguousAmount, value)?.cents ?? 0) / 100),
              }))}
              value={mapping.decimalSeparator ?? ''}
              onChange={(value) => onChange({ ...mapping, decimalSeparator: value || null })}
            />
          </Question>
        )}
        {basisExamples.map(({ field, amountText, copyCount, itemName }) => (
          <Question
            key={field}
            title={t(`importing.mapping.basis.${field}`, { amount: amountText })}
            detail={t('importing.mapping.basis.detail', { item: itemName, copyCount })}
          >
            <SegmentedControl
              options={AMOUNT_BASES.map((value) => ({
                value,
                label: t(`importing.mapping.basis.${value}`),
              }))}
              value={mapping.amountBases[field]}
              onChange={(basis) =>
                onChange({ ...mapping, amountBases: { ...mapping.amountBases, [field]: basis } })
              }
            />
          </Question>
        ))}
      </DividedRows>
    </Card>
  );
}

function WordQuestions({
  mapping,
  onChange,
  words,
}: Props & { words: UnknownWord[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(WORD_PAGE_SIZE);
  const options = WORD_MEANINGS.map((value) => ({ value, label: getMeaningLabel(value) }));
  return (
    <>
      <SectionHeader title={t('importing.mapping.words.title')} />
      <RowGroup>
        {words.slice(0, visibleCount).map(({ key, text, heading, rowCount }) => {
          const meaning = mapping.wordMeanings[key] ?? null;
          return (
            <ChoiceRow
              key={key}
              title={t('importing.mapping.words.word', { word: text })}
              caption={joinFacts([t('importing.mapping.rowCount', { count: rowCount }), heading])}
              choiceLabel={
                meaning ? getMeaningLabel(meaning) : t('importing.mapping.words.unanswered')
              }
              tone={meaning ? 'accent' : 'watch'}
              sheetTitle={t('importing.mapping.words.prompt', { word: text })}
              options={options}
              value={meaning}
              onSelect={(answer) =>
                onChange({
                  ...mapping,
                  wordMeanings: { ...mapping.wordMeanings, [key]: answer ?? undefined },
                })
              }
            />
          );
        })}
        {words.length > visibleCount && (
          <Button
            label={t('importing.mapping.words.more', { count: words.length - visibleCount })}
            variant="plain"
            onPress={() => setVisibleCount(visibleCount * 4)}
          />
        )}
      </RowGroup>
    </>
  );
}
