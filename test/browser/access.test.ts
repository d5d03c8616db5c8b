import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import axe from 'axe-core';
import {previewForSuite, type Phone} from '../support/browser';
import {walkEveryScreen} from '../support/everyScreen';
import {eventually} from '../support/stack';

const barriers = async ({page}: Phone) => {
  await page.evaluate(`if (!window.axe) {${axe.source}}`);
  const {violations} = await page.evaluate<axe.AxeResults>(
    "axe.run({resultTypes: ['violations']})",
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id} at ${nodes[0].html}`);
};

/** Texts cut short or past an edge of the screen. A map's marks may lie beyond it. */
const overflows = ({page}: Phone) =>
  page.locator('[dir]:not(.map *):visible').evaluateAll(texts =>
    texts
      .filter(text => {
        const {left, right} = text.getBoundingClientRect();
        const isCut =
          text.tagName !== 'INPUT' && text.scrollWidth > text.clientWidth + 1;
        return left < 0 || right > window.innerWidth || isCut;
      })
      .map(text => `overflow of "${text.textContent}"`),
  );

describe('at 320 points wide', () => {
  const preview = previewForSuite();

  // French, because its words are the longer ones.
  test('no screen overflows or has a serious accessibility fault', () =>
    walkEveryScreen(
      preview,
      {language: 'fr', width: 320, height: 640},
      (screen, phone) =>
        // A toast lacks contrast for as long as it fades in.
        eventually(async () => {
          const faults = [
            ...(await barriers(phone)),
            ...(await overflows(phone)),
          ];
          assert.deepEqual({screen, faults}, {screen, faults: []});
        }, 20_000),
    ));
});
