import { type ReactElement, useState } from 'react';

import type { ImportSite } from '@/domain/collection/importSite';
import { useCommand } from '@/features/forms/hooks/useCommand';

import { FileProblemStep } from './FileProblemStep';
import { MappingStep } from './mapping/MappingStep';
import { OtherSiteStep } from './OtherSiteStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { SiteStep } from './SiteStep';
import { needsReview } from '../mapping/mappingQuestions';
import { findMappingProblem, guessMapping } from '../mapping/mapSheets';
import { type FileProblem, ImportFileError } from '../readers/errors';
import { getFileLayout } from '../readers/sheetMapping';
import type { ImportReceipt } from '../services/commitImport';
import { type PickedImport, pickImportFile, replaceMappings } from '../services/pickImportFile';

type Step =
  | { name: 'site' }
  | { name: 'fileProblem'; problem: FileProblem | null; pickedImport?: PickedImport }
  | { name: 'otherSite' | 'mapping'; pickedImport: PickedImport }
  | { name: 'preview'; pickedImport: PickedImport; previousStep: Step }
  | { name: 'result'; receipt: ImportReceipt };

const SITE_STEP: Step = { name: 'site' };

function getStepAfterPick(pickedImport: PickedImport, pickedSite: ImportSite): Step {
  if (pickedSite === 'spreadsheet') return { name: 'mapping', pickedImport };
  const problem = findMappingProblem(pickedImport.mappings, pickedSite);
  if (problem) return { name: 'fileProblem', problem, pickedImport };
  const { site } = getFileLayout(pickedImport.mappings);
  const isOtherSite = site !== pickedSite && site !== 'spreadsheet';
  return isOtherSite ? { name: 'otherSite', pickedImport } : getReviewStep(pickedImport);
}

function getReviewStep(pickedImport: PickedImport): Step {
  return pickedImport.mappings.some(needsReview)
    ? { name: 'mapping', pickedImport }
    : { name: 'preview', pickedImport, previousStep: SITE_STEP };
}

export function ImportScreen(): ReactElement {
  const [site, setSite] = useState<ImportSite>('brickset');
  const [step, setStep] = useState(SITE_STEP);
  const showSiteStep = (): void => setStep(SITE_STEP);
  const showMapping = (pickedImport: PickedImport): void =>
    setStep({ name: 'mapping', pickedImport });

  function showGuessedMapping(pickedImport: PickedImport): void {
    const mappings = pickedImport.mappings.map(({ sheet, headerIndex }) =>
      guessMapping(sheet, headerIndex),
    );
    showMapping(replaceMappings(pickedImport, mappings));
  }

  const pickCommand = useCommand(pickImportFile, {
    onSuccess: (pickedImport, pickedSite) => {
      if (pickedImport !== null) setStep(getStepAfterPick(pickedImport, pickedSite));
    },
    onError: (error) => {
      const problem = error instanceof ImportFileError ? error.problem : null;
      setStep({ name: 'fileProblem', problem });
    },
  });
  const pickFile = (): void => pickCommand.run(site);

  switch (step.name) {
    case 'site':
      return (
        <SiteStep
          site={site}
          isReading={pickCommand.isPending}
          onSiteChange={setSite}
          onPickFile={pickFile}
        />
      );
    case 'fileProblem': {
      const { problem, pickedImport } = step;
      return (
        <FileProblemStep
          problem={problem}
          onMapColumns={pickedImport && (() => showMapping(pickedImport))}
          onPickFile={pickFile}
          onBack={showSiteStep}
        />
      );
    }
    case 'otherSite':
      return (
        <OtherSiteStep
          pickedSite={site}
          detectedSite={getFileLayout(step.pickedImport.mappings).site}
          onAccept={() => setStep(getReviewStep(step.pickedImport))}
          onMapColumns={() => showGuessedMapping(step.pickedImport)}
          onBack={showSiteStep}
        />
      );
    case 'mapping':
      return (
        <MappingStep
          pickedImport={step.pickedImport}
          onChange={(mappings) => showMapping(replaceMappings(step.pickedImport, mappings))}
          onContinue={() => setStep({ ...step, name: 'preview', previousStep: step })}
          onBack={showSiteStep}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          key={step.pickedImport.id}
          pickedImport={step.pickedImport}
          onImported={(receipt) => setStep({ name: 'result', receipt })}
          onPickFile={pickFile}
          onEditMapping={() => showMapping(step.pickedImport)}
          onBack={() => setStep(step.previousStep)}
        />
      );
    case 'result':
      return <ResultStep receipt={step.receipt} onUndone={showSiteStep} />;
  }
}
