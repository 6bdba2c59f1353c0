import { type ReactElement, useState } from 'react';

import type { ImportSite } from '@/domain/collection/importSite';
import { useCommand } from '@/features/forms/hooks/useCommand';

import { FileProblemStep } from './FileProblemStep';
import { OtherSiteStep } from './OtherSiteStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { SiteStep } from './SiteStep';
import type { ImportReceipt } from '../services/commitImport';
import { type PickedImport, pickImportFile } from '../services/pickImportFile';

type Step =
  | { name: 'site' }
  | { name: 'fileProblem'; error: Error }
  | { name: 'otherSite' | 'preview'; pickedImport: PickedImport }
  | { name: 'result'; receipt: ImportReceipt };

export function ImportScreen(): ReactElement {
  const [site, setSite] = useState<ImportSite>('brickset');
  const [step, setStep] = useState<Step>({ name: 'site' });
  const showSiteStep = (): void => setStep({ name: 'site' });

  const pickCommand = useCommand(pickImportFile, {
    onSuccess: (pickedImport, pickedSite) => {
      if (pickedImport === null) return;
      setStep({
        name: pickedImport.file.site === pickedSite ? 'preview' : 'otherSite',
        pickedImport,
      });
    },
    onError: (error) => setStep({ name: 'fileProblem', error }),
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
    case 'fileProblem':
      return <FileProblemStep error={step.error} onPickFile={pickFile} onBack={showSiteStep} />;
    case 'otherSite':
      return (
        <OtherSiteStep
          pickedSite={site}
          detectedSite={step.pickedImport.file.site}
          onAccept={() => setStep({ ...step, name: 'preview' })}
          onPickFile={pickFile}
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
          onBack={showSiteStep}
        />
      );
    case 'result':
      return <ResultStep receipt={step.receipt} onUndone={showSiteStep} />;
  }
}
