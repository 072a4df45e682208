import { expect, test } from '@playwright/test';
import { findLayoutFaults } from '../screenshots/layout-faults';

const ELLIPSIS = 'white-space: nowrap; overflow: hidden; text-overflow: ellipsis';

const CASES = [
  { name: 'text that fits', box: 'width: 200px', text: '', expected: [] },
  { name: 'an ellipsis', box: 'width: 80px', text: ELLIPSIS, expected: [] },
  { name: 'text in a scrolling row', box: 'width: 80px; overflow-x: auto', text: 'width: 200px', expected: [] },
  { name: 'text wider than its box', box: 'width: 80px', text: 'width: 200px', expected: ['extends beyond its box'] },
  { name: 'text taller than its box', box: 'height: 8px', text: '', expected: ['extends beyond its box'] },
  { name: 'an ellipsis without a letter', box: 'width: 8px', text: ELLIPSIS, expected: ['has no room'] },
  {
    name: 'a broken word',
    box: 'width: 50px',
    text: 'overflow-wrap: break-word',
    expected: ['breaks inside "tournament"'],
  },
];

for (const { name, box, text, expected } of CASES) {
  test(`the layout check ${expected.length === 0 ? 'accepts' : 'reports'} ${name}`, async ({ page }) => {
    await page.setContent(
      `<div style="background: orange; ${box}"><div dir="auto" style="${text}">Join tournament</div></div>`,
    );

    expect(await findLayoutFaults(page)).toEqual(expected.map((fault) => `"Join tournament" ${fault}`));
  });
}
