import { spawnSync } from 'node:child_process';

function runCommand(site, sampleName, environment = {}) {
  return spawnSync('npm', ['run', '-s', 'import:parse', '--', site, `dev/samples/${sampleName}`], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
  });
}

describe('import:parse', () => {
  it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('keeps a purchase on 5 June in %s', (TZ) => {
    const [firstLine] = runCommand('brickeconomy', 'brickeconomy.csv', { TZ }).stdout.split('\n');

    expect(JSON.parse(firstLine)).toEqual({
      kind: 'set',
      refId: '10264',
      quantity: 1,
      isOwned: true,
      condition: 'sealed',
      purchasePriceCents: 15999,
      purchaseDate: '2025-06-05',
    });
  });

  it('prints sold and wanted rows of a spreadsheet as not owned', () => {
    const lines = runCommand('spreadsheet', 'spreadsheet.csv').stdout.trim().split('\n');

    const unownedItems = lines.map((line) => JSON.parse(line)).filter((item) => !item.isOwned);

    expect(unownedItems.map((item) => item.refId)).toEqual(['75252', '10246']);
  });

  it("prints the catalog's number of a BrickLink collectible", () => {
    expect(runCommand('bricklink', 'bricklink.xml').stdout).toContain('"refId":"71045-3"');
  });

  it("exits with status 1 and names the site of another site's export", () => {
    expect(runCommand('brickset', 'rebrickable.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('This looks like a Rebrickable export'),
    });
  });
});
